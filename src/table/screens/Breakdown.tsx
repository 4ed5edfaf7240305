import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { HistoryStore } from '../../history/history';
import { PagedLines } from '../../ui/PagedLines';
import { useStore } from '../../ui/stores';
import { Text } from '../../ui/Text';
import { useTypography } from '../../ui/typography';
import { formatBreakdown } from '../../ui/words/breakdown';
import { formatReadings } from '../../ui/words/roll';
import { wrapBetweenDice } from '../../ui/wrapBetweenDice';
import { TableStore } from '../table';
import { useTableLayout } from './useTableLayout';

/** The tip about holding is shown under a newcomer's first few rolls. */
const ROLLS_WITH_TIP = 3;

function hintFor(table: TableStore, history: HistoryStore): string | undefined {
  if (table.rolling) return 'Rolling…';
  if (!table.lastRoll) return table.canRoll ? 'Tap Roll, or flick across the tray' : undefined;
  if (table.held.length > 0) return table.canRoll ? undefined : 'Tap a held die to return it';
  const canHold = table.status === 'settled' && table.dice.length > 1;
  return canHold && history.rolls.length <= ROLLS_WITH_TIP
    ? 'Long-press a die to hold it'
    : undefined;
}

/** Every die's value, then the readings or a hint. Two lines show, and More leads to the rest. */
export const Breakdown = observer(() => {
  const table = useStore(TableStore);
  const history = useStore(HistoryStore);
  const { compact, sideBySide } = useTableLayout();
  const variant = compact ? 'caption' : 'body';
  const flexBasis = 2 * useTypography(variant).lineHeight;
  const roll = table.rolling ? undefined : table.lastRoll;
  const current = table.status === 'settled';
  const notes =
    roll && [formatStreak(table.streak), formatReadings(roll)].filter(Boolean).join(' · ');
  return (
    <View style={{ flexBasis, flexGrow: sideBySide ? 1 : 0 }}>
      <PagedLines key={roll?.id} label="Result">
        {roll && (
          <Text testID="breakdown" variant={variant} color={current ? 'text' : 'muted'}>
            {wrapBetweenDice(formatBreakdown(roll.results))}
          </Text>
        )}
        {notes ? (
          <Text testID="readings" variant={variant} color={current ? 'accent' : 'muted'}>
            {wrapBetweenDice(notes)}
          </Text>
        ) : (
          <Text variant={variant} color="muted">
            {hintFor(table, history)}
          </Text>
        )}
      </PagedLines>
    </View>
  );
});

function formatStreak(streak: number): string {
  return streak < 2 ? '' : streak === 2 ? 'Twice in a row' : `${streak} times in a row`;
}
