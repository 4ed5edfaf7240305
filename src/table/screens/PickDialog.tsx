import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { useStore } from '../../ui/stores';
import { Text } from '../../ui/Text';
import { groupColors, space } from '../../ui/theme';
import { Tile, Tiles } from '../../ui/Tiles';
import { colorOf, formatNumber, titleOf } from '../../ui/words/breakdown';
import { type PickableSection, aroundHighest, pickablesOf } from '../picks';
import { TableStore } from '../table';
import { Chip } from './Chip';

/** Fewer dice than this are quicker to count and pick one by one. */
const SMALLEST_POOL = 5;

interface SectionProps extends PickableSection {
  picked: readonly string[];
  onPick: (ids: readonly string[], isPicked: boolean) => void;
}

function PickSection({ section, isTally, pickables, picked, onPick }: SectionProps) {
  const isPicked = (ids: readonly string[]) => ids.every((id) => picked.includes(id));
  const highest = aroundHighest(pickables, picked);
  const isPool = section.dice.length >= SMALLEST_POOL;
  const color = colorOf(section);
  return (
    <View
      role="group"
      aria-label={titleOf(section)}
      style={[styles.section, isPool && styles.wide]}
    >
      <Text variant="tag" color="muted" style={color && { color: groupColors[color] }}>
        {titleOf(section)}
      </Text>
      <Tiles>
        {pickables.map(({ dice, ids }) => (
          <Tile
            key={ids[0]}
            testID="pick"
            role="checkbox"
            label={formatNumber(dice[0]!)}
            note={isTally ? `×${dice.length}` : undefined}
            chosen={isPicked(ids)}
            onPress={() => onPick(ids, !isPicked(ids))}
          />
        ))}
      </Tiles>
      {isPool && (
        <View style={styles.summary}>
          <Text testID="or-better" variant="small" maxScale={1.3} style={styles.grow}>
            {highest
              ? `${highest.orBetter} ${highest.orBetter === 1 ? 'is' : 'are'} ${highest.face} or better`
              : 'Tap a face'}
          </Text>
          <Chip
            label="And all lower"
            disabled={!highest || isPicked(highest.andLower)}
            onPress={() => highest && onPick(highest.andLower, true)}
          />
        </View>
      )}
    </View>
  );
}

interface Props {
  /** The dice that were tapped in the breakdown. */
  initial: readonly string[];
  onClose: () => void;
}

/** Picks some of the dice by their values, to re-roll, hold or remove together. */
export const PickDialog = observer(({ initial, onClose }: Props) => {
  const table = useStore(TableStore);
  const [picked, setPicked] = useState(() =>
    initial.filter((id) => table.dice.some((die) => die.id === id)),
  );
  const onPick: SectionProps['onPick'] = (ids, isPicked) =>
    setPicked([...picked.filter((id) => !ids.includes(id)), ...(isPicked ? ids : [])]);
  const areHeld =
    picked.length > 0 && picked.every((id) => table.held.some((die) => die.id === id));
  const button = (label: string, action: 'reroll' | 'hold' | 'returnHeld' | 'remove') => (
    <Button
      testID={`pick-${action}`}
      label={label}
      kind={action === 'reroll' ? 'primary' : 'secondary'}
      maxScale={1.4}
      disabled={picked.length === 0}
      onPress={() => {
        onClose();
        table[action](picked);
      }}
      style={styles.button}
    />
  );
  return (
    <Dialog
      title={
        picked.length === 0
          ? 'Pick dice'
          : `${picked.length} ${picked.length === 1 ? 'die' : 'dice'} picked`
      }
      onDismiss={onClose}
      buttons={
        <>
          {button('Remove', 'remove')}
          {areHeld ? button('Return', 'returnHeld') : button('Hold', 'hold')}
          <Button label="Cancel" maxScale={1.4} onPress={onClose} style={styles.button} />
          {button('Re-roll', 'reroll')}
        </>
      }
    >
      <View style={styles.sections}>
        {pickablesOf(table.handful).map((each) => (
          <PickSection key={titleOf(each.section)} {...each} picked={picked} onPick={onPick} />
        ))}
      </View>
    </Dialog>
  );
});

const styles = StyleSheet.create({
  sections: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m, paddingHorizontal: space.l },
  section: { gap: space.xs, maxWidth: '100%' },
  wide: { width: '100%' },
  summary: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  button: { flexGrow: 1, flexBasis: '40%' },
});
