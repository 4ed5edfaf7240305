import { type Roll, formulaOf } from '../../dice/roll';
import { RollDetailScreen } from '../../history/screens/RollDetailScreen';
import { TableStore } from '../../table/table';
import { useStore } from '../../ui/stores';
import type { ScreenProps } from './routes';

/** Joins a roll's detail to the table, which History does not import. */
export function RollDetailRoute({ navigation, route }: ScreenProps<'RollDetail'>) {
  const table = useStore(TableStore);
  function rollAgain(roll: Roll) {
    navigation.popTo('Table');
    table.rollFormula(formulaOf(roll), { name: roll.name });
  }
  return <RollDetailScreen rollId={route.params.id} onRollAgain={rollAgain} />;
}
