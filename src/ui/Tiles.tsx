import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from './Text';
import { colors, radius } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

/** Rows of small square buttons. */
export function Tiles(props: ViewProps) {
  return <View {...props} style={styles.tiles} />;
}

interface TileProps extends TouchableProps {
  label: ReactNode;
  /** A smaller second line. */
  note?: string;
  chosen: boolean;
  /** How many share a row. Without it, a tile is as narrow as it can be. */
  columns?: number;
  /** The label's colour while the tile is not chosen. */
  ink?: string;
}

/** One of several choices, unless its `role` is `checkbox`. */
export function Tile({ label, note, chosen, ink, columns, ...props }: TileProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      {...props}
      pressedColor={chosen ? 'accentPressed' : 'pressed'}
      style={[
        styles.tile,
        columns !== undefined && { width: `${99.9 / columns}%` },
        chosen && styles.chosen,
      ]}
    >
      <Text
        variant="label"
        color={chosen ? 'onAccent' : 'text'}
        maxScale={1.3}
        style={ink && !chosen ? { color: ink } : undefined}
      >
        {label}
      </Text>
      {note !== undefined && (
        <Text variant="tag" color={chosen ? 'onAccent' : 'muted'} maxScale={1.3}>
          {note}
        </Text>
      )}
    </Touchable>
  );
}

/** Half the gap between tiles. It is part of the target, so that more fit across a phone. */
const MARGIN = 2;

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -MARGIN },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: 2,
    borderWidth: MARGIN,
    borderColor: colors.table,
    borderRadius: radius.control + MARGIN,
    backgroundColor: colors.raised,
  },
  chosen: { backgroundColor: colors.accent },
});
