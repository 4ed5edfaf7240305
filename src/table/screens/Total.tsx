import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { combinedTotal } from '../../dice/roll';
import { useStore } from '../../ui/stores';
import { Text } from '../../ui/Text';
import { type TextVariant, space } from '../../ui/theme';
import { useJustChanged } from '../../ui/useJustChanged';
import { TableStore } from '../table';

/** A new total is lit for this long, so that it is seen to arrive even if it equals the last. */
const ARRIVAL_MS = 350;

/** The last total, dimmed once the table is edited, beside its set's name or the sum with held dice. */
export const Total = observer(({ size }: { size: TextVariant }) => {
  const { lastRoll: roll, rolling, status, keepsHeldDice } = useStore(TableStore);
  const current = status === 'settled';
  const isNew = useJustChanged(roll?.id, ARRIVAL_MS);
  if (!roll || rolling) return <View style={styles.row} />;
  return (
    <View style={styles.row}>
      <Text
        testID="total"
        variant={size}
        color={!current ? 'muted' : isNew ? 'accent' : 'text'}
        style={!current && styles.past}
      >
        {roll.total}
      </Text>
      {keepsHeldDice ? (
        <Text
          testID="combined"
          variant="tag"
          color="muted"
          maxScale={1}
          numberOfLines={2}
          style={styles.beside}
        >
          <Text variant="title" color={current ? 'accent' : 'muted'} maxScale={1}>
            {combinedTotal(roll)}
          </Text>
          {' with\u00A0held'}
        </Text>
      ) : (
        <Text variant="label" color="muted" maxScale={1} numberOfLines={2} style={styles.beside}>
          {roll.name}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.m },
  past: { opacity: 0.7 },
  beside: { flex: 1 },
});
