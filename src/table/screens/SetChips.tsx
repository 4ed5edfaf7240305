import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useRoot } from '../../app/context';
import { formatNotation } from '../../dice/notation';
import { IconButton } from '../../ui/IconButton';
import { Bookmark } from '../../ui/icons';
import { space } from '../../ui/theme';
import { Chip } from './Chip';

/** Saved sets, then recent handfuls. A first-time user has none and sees no row. */
export const SetChips = observer(() => {
  const { sets, table } = useRoot();
  const navigation = useNavigation();
  const anyHeld = table.held.length > 0;
  if (sets.saved.length + sets.recent.length === 0 && !anyHeld) return null;

  return (
    <View style={styles.row}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        {sets.saved.map(({ id, name, dice }) => (
          <Chip
            key={id}
            label={name}
            note={formatNotation(dice)}
            aria-label={`Roll ${name} ${formatNotation(dice)}`}
            onPress={() => table.rollSet(dice, name)}
            onLongPress={() => navigation.navigate('SetEditor', { id })}
          />
        ))}
        {sets.recent.map((dice) => {
          const notation = formatNotation(dice);
          return (
            <Chip
              key={notation}
              label={notation}
              aria-label={`Roll ${notation}`}
              onPress={() => table.rollSet(dice)}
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
