import { parseNotation } from '../../dice/notation/parse';
import { SetEditorScreen } from '../../sets/screens/SetEditorScreen';
import { TableStore } from '../../table/table';
import { useStore } from '../../ui/stores';
import type { ScreenProps } from './routes';

/** Starts a new set from the notation that is given, or else from the dice on the table. */
export function SetEditorRoute({ route }: ScreenProps<'SetEditor'>) {
  const table = useStore(TableStore);
  const { id, notation = '' } = route.params ?? {};
  return (
    <SetEditorScreen id={id} start={parseNotation(notation).formula ?? table.handful.formula} />
  );
}
