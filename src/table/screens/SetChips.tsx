import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatNotation } from '../../dice/notation';
import { SetsStore } from '../../sets/sets';
import { IconButton } from '../../ui/IconButton';
import { Bookmark } from '../../ui/icons';
import { useStore } from '../../ui/stores';
import { space } from '../../ui/theme';
import { TableStore } from '../table';
import { Chip } from './Chip';

/** Saved sets, then recent handfuls. A first-time user has none and sees no row. */
export const SetChips = observer(() => {
  const sets = useStore(SetsStore);
  const table = useStore(TableStore);
  const navigation = useNavigation();
  const anyHeld = table.held.length > 0;
  // The row must be there before a die is held, or holding one would resize the tray.
  const canHold = table.dice.some(({ value }) => value !== undefined);
  if (sets.saved.length + sets.recent.length === 0 && !canHold) return null;

  return (
    <View style={styles.row}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        {sets.saved.map(({ id, name, dice }) => (
          <Chip
            key={id}
            testID="chip"
            label={name}
            note={formatNotation(dice)}
            aria-label={`Roll ${name} ${formatNotation(dice)}`}
            onPress={() => table.rollHandful(dice, { setId: id })}
            onLongPress={() => navigation.navigate('SetEditor', { id })}
          />
        ))}
        {sets.recent.map((dice) => {
          const notation = formatNotation(dice);
          return (
            <Chip
              key={notation}
              testID="chip"
              label={notation}
              aria-label={`Roll ${notation}`}
              onPress={() => table.rollHandful(dice)}
              onLongPress={() => navigation.navigate('SetEditor', { notation })}
            />
          );
        })}
      </ScrollView>
      {anyHeld && <Chip label="Return held" accented onPress={() => table.returnHeld()} />}
      <IconButton
        testID="open-sets"
        icon={Bookmark}
        label="Sets"
        color="muted"
        onPress={() => navigation.navigate('Sets')}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    marginTop: space.xs,
    marginBottom: -space.xs,
    paddingHorizontal: space.xs,
  },
});
