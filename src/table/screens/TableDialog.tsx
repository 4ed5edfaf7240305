import { useState } from 'react';
import { AnyRollDialog } from './AnyRollDialog';
import { BagDialog } from './BagDialog';
import { DiceDialog } from './DiceDialog';
import { PickDialog } from './PickDialog';
import { ReadingDialog } from './ReadingDialog';

export type DialogRequest =
  { kind: 'list' | 'any-roll' | 'reading' | 'bag' } | { kind: 'pick'; ids: string[] };

export type OpenDialog = (request: DialogRequest) => void;

interface Props {
  request: DialogRequest | undefined;
  onClose: () => void;
}

/** Whichever of Table's dialogs is open. */
export function TableDialog({ request, onClose }: Props) {
  const [typed, setTyped] = useState('');
  switch (request?.kind) {
    case 'list':
      return <DiceDialog onClose={onClose} />;
    case 'any-roll':
      return <AnyRollDialog typed={typed} onType={setTyped} onClose={onClose} />;
    case 'reading':
      return <ReadingDialog onClose={onClose} />;
    case 'bag':
      return <BagDialog onClose={onClose} />;
    case 'pick':
      return <PickDialog initial={[...new Set(request.ids)]} onClose={onClose} />;
    default:
      return null;
  }
}
