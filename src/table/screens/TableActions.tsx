import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { IconButton } from '../../ui/IconButton';
import { Gear, History, Undo } from '../../ui/icons';
import { useStore } from '../../ui/stores';
import { TableStore } from '../table';

/** The header's icons. Undo comes and goes, so it is first and the others never move. */
export const TableActions = observer(() => {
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
