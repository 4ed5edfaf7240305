import { observer } from 'mobx-react-lite';
import { ScrollView, StyleSheet } from 'react-native';
import { useRoot } from '../../app/context';
import type { Root } from '../../app/createRoot';
import { formatBreakdown } from '../../dice/breakdown';
import { formatReadings } from '../../dice/readings';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useTypography } from '../../ui/typography';
import { useTableLayout } from './useTableLayout';

/** The tip about holding is shown under a newcomer's first few rolls. */
const ROLLS_WITH_TIP = 3;

function hintFor({ table, history }: Root): string | undefined {
  if (table.rolling) return 'Rolling…';
  if (!table.lastRoll) return table.canRoll ? 'Tap Roll, or flick across the tray' : undefined;
  if (table.held.length > 0) return table.canRoll ? undefined : 'Tap a held die to return it';
  const canHold = table.status === 'settled' && table.dice.length > 1;
  return canHold && history.rolls.length <= ROLLS_WITH_TIP
    ? 'Long-press a die to hold it'
    : undefined;
}

/** Every die's value, then the readings or a hint. Two lines show, and the rest scrolls. */
export const Breakdown = observer(() => {
  const root = useRoot();
  const { compact, sideBySide } = useTableLayout();
  const variant = compact ? 'caption' : 'body';
  const flexBasis = 2 * useTypography(variant).lineHeight;
  const roll = root.table.rolling ? undefined : root.table.lastRoll;
  const current = root.table.status === 'settled';
  const readings = roll && formatReadings(roll);
  return (
    <ScrollView
      key={roll?.id}
      role="group"
      aria-label="Result"
      tabIndex={roll ? 0 : -1}
      nestedScrollEnabled
      persistentScrollbar
      style={[styles.lines, { flexBasis, flexGrow: sideBySide ? 1 : 0 }]}
    >
      {roll && (
        <Text testID="breakdown" variant={variant} color={current ? 'text' : 'muted'}>
          {formatBreakdown(roll.results)}
        </Text>
      )}
      {readings ? (
        <Text testID="readings" variant={variant} color={current ? 'accent' : 'muted'}>
          {readings}
        </Text>
      ) : (
        <Text variant={variant} color="muted">
          {hintFor(root)}
        </Text>
      )}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  lines: { flexShrink: 0, marginRight: space.m },
});
