import type { Roll } from '../../dice/roll';
import { RollDetailScreen } from '../../history/screens/RollDetailScreen';
import { TableStore } from '../../table/table';
import { useStore } from '../../ui/stores';
import type { ScreenProps } from './routes';

/** Joins a roll's detail to the table, which History does not import. */
export function RollDetailRoute({ navigation, route }: ScreenProps<'RollDetail'>) {
  const table = useStore(TableStore);
  function rollAgain({ results, name }: Roll) {
    navigation.popTo('Table');
    table.rollHandful(
      results.map(({ type }) => type),
      { name },
    );
  }
  return <RollDetailScreen rollId={route.params.id} onRollAgain={rollAgain} />;
}
