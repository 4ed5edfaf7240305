import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import type { DieType } from '../../dice/dieType';
import { DieIcon } from '../../ui/DieIcon';
import { useStore } from '../../ui/stores';
import { Text } from '../../ui/Text';
import { colors, radius } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { TableStore } from '../table';

const REMOVE_KEYS = ['Backspace', 'Delete', '-'];

/** The height of a button that is not its drawing: the label and the padding. */
const LABEL_ROOM = 24;

export const DieButton = observer(({ type, height }: { type: DieType; height: number }) => {
  const table = useStore(TableStore);
  const count = table.countOf(type);
  const removeOne = () => table.removeNewest(type);
  return (
    <Touchable
      testID={`add-${type}`}
      aria-label={count > 0 ? `Add ${type}, ${count} on the table` : `Add ${type}`}
      accessibilityActions={count > 0 ? [{ name: 'longpress', label: `Remove a ${type}` }] : []}
      onAccessibilityAction={removeOne}
      onKeyDown={({ nativeEvent }) => REMOVE_KEYS.includes(nativeEvent.key) && removeOne()}
      countsTaps
      onPress={() => table.add(type)}
      onLongPress={removeOne}
      style={[styles.button, { height }]}
    >
      <DieIcon type={type} size={height - LABEL_ROOM} color={count > 0 ? 'accent' : 'muted'} />
      <Text variant="tag" maxScale={1.3}>
        {type}
      </Text>
      {count > 0 && (
        <View style={styles.badge}>
          <Text testID={`badge-${type}`} variant="tag" color="onAccent" maxScale={1.3}>
            {count}
          </Text>
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.raised,
  },
  badge: {
    position: 'absolute',
    top: -3,
    right: -3,
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: 12,
    backgroundColor: colors.accent,
  },
});
