import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatNotation } from '../../dice/notation/format';
import { SetsStore } from '../../sets/sets';
import { IconButton } from '../../ui/IconButton';
import { Bookmark, Keyboard } from '../../ui/icons';
import { useStore } from '../../ui/stores';
import { space } from '../../ui/theme';
import { TableStore } from '../table';
import { Chip } from './Chip';

/** The way to any other roll, then saved sets, then recent handfuls. */
export const SetChips = observer(({ onAnyRoll }: { onAnyRoll: () => void }) => {
  const sets = useStore(SetsStore);
  const table = useStore(TableStore);
  const navigation = useNavigation();
  const anyHeld = table.held.length > 0;
  const hasChips = sets.saved.length + sets.recent.length > 0;
  const anyRoll = {
    testID: 'open-notation',
    label: 'Any roll',
    busy: table.rolling,
    onPress: onAnyRoll,
  };

  return (
    <View style={styles.row}>
      {hasChips ? <IconButton icon={Keyboard} color="muted" {...anyRoll} /> : <Chip {...anyRoll} />}
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        {sets.saved.map(({ id, name, formula }) => (
          <Chip
            key={id}
            testID="chip"
            label={name}
            note={formatNotation(formula)}
            aria-label={`Roll ${name} ${formatNotation(formula)}`}
            onPress={() => table.rollFormula(formula, { setId: id })}
            onLongPress={() => navigation.navigate('SetEditor', { id })}
          />
        ))}
        {sets.recent.map((formula) => {
          const notation = formatNotation(formula);
          return (
            <Chip
              key={notation}
              testID="chip"
              label={notation}
              aria-label={`Roll ${notation}`}
              onPress={() => table.rollFormula(formula)}
              onLongPress={() => navigation.navigate('SetEditor', { notation })}
            />
          );
        })}
      </ScrollView>
      {anyHeld && <Chip label="Return held" accented onPress={() => table.returnHeld()} />}
      {hasChips && (
        <IconButton
          testID="open-sets"
          icon={Bookmark}
          label="Sets"
          color="muted"
          onPress={() => navigation.navigate('Sets')}
        />
      )}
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
