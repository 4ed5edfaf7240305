import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { DragListRenderItemInfo } from 'react-native-draglist';
import { IconButton } from '../../ui/IconButton';
import { ArrowDown, ArrowUp, Grip, Percent } from '../../ui/icons';
import { Row } from '../../ui/Row';
import { colors, space } from '../../ui/theme';
import { wrapBetweenDice } from '../../ui/wrapBetweenDice';
import type { SavedSet } from '../sets';

interface Props extends DragListRenderItemInfo<SavedSet> {
  isLast: boolean;
  showsArrows: boolean;
  onGrip: (id: string) => void;
  onAskForArrows: (id: string) => void;
  onMove: (from: number, to: number) => void;
}

/** A set in its list. Its grip is dragged to move it, or tapped for arrows that do the same. */
export const SetRow = memo((props: Props) => {
  const { item, index, isLast, isActive, showsArrows, onMove, ...grip } = props;
  const navigation = useNavigation();
  const { id, name, notation } = item;
  const called = name ?? notation;
  return (
    <View style={[styles.row, isActive && styles.lifted]}>
      <IconButton
        testID="grip"
        icon={Grip}
        label={`Reorder ${called}`}
        aria-expanded={showsArrows}
        color={showsArrows ? 'accent' : 'muted'}
        {...AT_ONCE}
        onPressIn={() => {
          grip.onGrip(id);
          grip.onDragStart();
        }}
        // A browser ends the press just before the list takes over the drag.
        onPressOut={() => setTimeout(grip.onDragEnd)}
        onPress={() => grip.onAskForArrows(id)}
        style={styles.grip}
      />
      <Row
        testID="set-row"
        title={name ?? wrapBetweenDice(notation)}
        detail={name && wrapBetweenDice(notation)}
        aria-label={`Edit ${name ? `${name} ` : ''}${notation}`}
        trailing={false}
        onPress={() => navigation.navigate('SetEditor', { id })}
        style={styles.name}
      />
      {showsArrows ? (
        <>
          <IconButton
            icon={ArrowUp}
            label={`Move ${called} up`}
            busy={index === 0}
            onPress={() => onMove(index, index - 1)}
          />
          <IconButton
            testID="move-down"
            icon={ArrowDown}
            label={`Move ${called} down`}
            busy={isLast}
            onPress={() => onMove(index, index + 1)}
          />
        </>
      ) : (
        <IconButton
          icon={Percent}
          label={`Odds of ${called}`}
          color="muted"
          onPress={() => navigation.navigate('Odds', { notation, setId: id })}
        />
      )}
    </View>
  );
});

/** A browser reports a press 50 ms late unless told not to, and a quick drag would be missed. */
const AT_ONCE = Platform.select<object>({ web: { delayPressIn: 0 } });

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
    backgroundColor: colors.table,
  },
  lifted: { backgroundColor: colors.pressed },
  grip: { ...Platform.select<object>({ web: { touchAction: 'none', cursor: 'grab' } }) },
  name: { flex: 1, borderBottomWidth: 0, paddingHorizontal: space.xs },
});
