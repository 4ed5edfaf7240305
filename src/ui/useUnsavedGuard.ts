import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useConfirmation } from './useConfirmation';

/** Asks before a screen is left with `unsaved` typing. `leaveBy` goes without asking. */
export function useUnsavedGuard(unsaved: boolean, message: string) {
  const navigation = useNavigation();
  const { ask, dialog } = useConfirmation();
  const [exit, setExit] = useState<() => void>();

  usePreventRemove(unsaved && !exit, ({ data }) =>
    ask({
      title: 'Discard changes?',
      message,
      action: 'Discard',
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );
  // Leaves one render later, when the guard above has been lifted.
  useEffect(() => exit?.(), [exit]);

  return { ask, dialog, isLeaving: !!exit, leaveBy: (way: () => void) => setExit(() => way) };
}
