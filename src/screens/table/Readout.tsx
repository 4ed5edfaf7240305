import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { displayName } from '../../../app.json';
import { formatBreakdown } from '../../dice/breakdown';
import { formatReadings } from '../../dice/readings';
import { combinedTotal } from '../../dice/roll';
import { useRoot } from '../../root/context';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useTypography } from '../../ui/typography';
import { useTableLayout } from './useTableLayout';

/** The tip about holding is shown under a newcomer's first few rolls. */
const ROLLS_WITH_TIP = 3;

/** The total and what it is made of. Its height never changes, so nothing below it moves. */
export const Readout = observer(({ actions }: { actions: ReactNode }) => {
  const { table, history } = useRoot();
  const { compact, sideBySide } = useTableLayout();
  const totalVariant = compact ? 'total' : 'hero';
  const detailVariant = compact ? 'caption' : 'body';
  const totalHeight = useTypography(totalVariant).lineHeight;
  const detailsHeight = 2 * useTypography(detailVariant).lineHeight;

  const roll = table.rolling ? undefined : table.lastRoll;
  const current = table.status === 'settled';
  const ink = current ? 'text' : 'muted';
  const readings = roll && formatReadings(roll);
  const showsTip =
    current && !readings && table.loose.length > 1 && history.rolls.length <= ROLLS_WITH_TIP;

  return (
    <View style={[styles.readout, sideBySide && styles.grow]}>
      <View style={[styles.top, { height: totalHeight }]}>
        <View role="heading" aria-label={displayName} style={styles.heading}>
          {!table.lastRoll && !table.rolling && (
            <Text variant={compact ? 'heading' : 'title'} maxScale={1.2} numberOfLines={1}>
              {displayName}
            </Text>
          )}
        </View>
        {roll && (
          <Text testID="total" variant={totalVariant} color={ink} style={!current && styles.past}>
            {roll.total}
          </Text>
        )}
        <View style={styles.beside}>
          {roll?.held ? (
            <Text testID="combined" variant="tag" color="muted" maxScale={1} numberOfLines={2}>
              <Text variant="heading" color={current ? 'accent' : 'muted'} maxScale={1}>
                {combinedTotal(roll)}
              </Text>
              {' with\u00A0held'}
            </Text>
          ) : (
            roll?.name !== undefined && (
              <Text variant="label" color="muted" maxScale={1.2} numberOfLines={2}>
                {roll.name}
              </Text>
            )
          )}
        </View>
        {actions}
      </View>
      <ScrollView
        key={roll?.id}
        role="group"
        aria-label="Result"
        tabIndex={roll ? 0 : -1}
        nestedScrollEnabled
        persistentScrollbar
        style={[styles.details, { flexBasis: detailsHeight, flexGrow: Number(sideBySide) }]}
      >
        {roll ? (
          <Text testID="breakdown" variant={detailVariant} color={ink}>
            {formatBreakdown(roll.results)}
          </Text>
        ) : (
          <Text variant={detailVariant} color="muted">
            {table.rolling ? 'Rolling…' : table.canRoll && 'Tap Roll, or flick across the tray'}
          </Text>
        )}
        {readings ? (
          <Text testID="readings" variant={detailVariant} color={current ? 'accent' : 'muted'}>
            {readings}
          </Text>
        ) : (
          showsTip &&
          table.held.length === 0 && (
            <Text variant={detailVariant} color="muted">
              Long-press a die to hold it
            </Text>
          )
        )}
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  readout: { paddingLeft: space.l, paddingRight: space.xs, paddingVertical: space.xs },
  grow: { flexGrow: 1 },
  top: { flexDirection: 'row', alignItems: 'center' },
  heading: { flexShrink: 1 },
  past: { opacity: 0.7 },
  beside: { flex: 1, paddingLeft: space.m },
  details: { flexShrink: 0, marginRight: space.m },
});
