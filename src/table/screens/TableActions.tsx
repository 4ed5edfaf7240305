import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { IconButton } from '../../ui/IconButton';
import { Gear, Hand, History, Undo } from '../../ui/icons';
import { useStore } from '../../ui/stores';
import { TableStore } from '../table';

/** The header's icons. Those that come and go are first, so the others never move. */
export const TableActions = observer(({ onListDice }: { onListDice: () => void }) => {
  const table = useStore(TableStore);
  const navigation = useNavigation();
  return (
    <>
      {table.canUndo && (
        <IconButton
          testID="undo"
          icon={Undo}
          label="Undo"
          color="accent"
          onPress={() => table.undo()}
        />
      )}
      {table.dice.length > 0 && (
        <IconButton
          testID="list-dice"
          icon={Hand}
          label="Hold or remove dice"
          onPress={onListDice}
        />
      )}
      <IconButton
        testID="open-history"
        icon={History}
        label="History"
        onPress={() => navigation.navigate('History')}
      />
      <IconButton
        testID="open-settings"
        icon={Gear}
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
});
