import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { DIE_TYPES } from '../../dice/dieType';
import { Button } from '../../ui/Button';
import { useStore } from '../../ui/stores';
import { TOUCH_TARGET, space } from '../../ui/theme';
import { TableStore } from '../table';
import { DieButton } from './DieButton';
import { useTableLayout } from './useTableLayout';

const ROWS = [DIE_TYPES.slice(0, 4), DIE_TYPES.slice(4)];

/** The die buttons, with Clear and Roll beside them or, where there is height to spare, below. */
export const Controls = observer(() => {
  const table = useStore(TableStore);
  const { compact, roomy } = useTableLayout();
  const height = compact ? 48 : roomy ? 76 : 60;
  return (
    <View style={[styles.controls, !roomy && styles.row]}>
      <View style={[styles.column, !roomy && styles.wide]}>
        {ROWS.map((types) => (
          <View key={types[0]} style={styles.row}>
            {types.map((type) => (
              <DieButton key={type} type={type} height={height} />
            ))}
          </View>
        ))}
      </View>
      <View style={roomy ? [styles.row, { height }] : [styles.column, styles.narrow]}>
        <Button
          testID="clear"
          label="Clear"
          maxScale={1.5}
          disabled={table.dice.length === 0}
          busy={table.rolling}
          onPress={() => table.clear()}
          style={[styles.clear, roomy && styles.narrow]}
        />
        <Button
          testID="roll"
          label="Roll"
          kind="primary"
          textVariant="title"
          maxScale={1.3}
          disabled={table.loose.length === 0}
          busy={table.rolling}
          onPress={() => table.roll('tap')}
          style={styles.wide}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  controls: { gap: space.s, paddingHorizontal: space.s, paddingTop: space.s },
  row: { flexDirection: 'row', gap: 6 },
  column: { gap: 6 },
  wide: { flex: 2.4 },
  narrow: { flex: 1 },
  clear: { minHeight: TOUCH_TARGET },
});
