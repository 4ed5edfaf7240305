import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { DieColor } from '../../dice/dieColor';
import { DIE_TYPES, MAX_BODIES, countBodies } from '../../dice/dieType';
import { Choice } from '../../ui/Choice';
import { ColorTiles } from '../../ui/ColorTiles';
import { useStore } from '../../ui/stores';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { Tile, Tiles } from '../../ui/Tiles';
import { TableStore } from '../table';

/** Sets how many dice of one type and colour are on the table. The other dice stay. */
export const CountPicker = observer(({ onPicked }: { onPicked: () => void }) => {
  const table = useStore(TableStore);
  const [type, setType] = useState(table.dice.at(-1)?.type ?? 'd6');
  const [color, setColor] = useState<DieColor>();
  const present = table.diceLike(type, color).length;
  const free = MAX_BODIES - countBodies(table.dice.map((die) => die.type));
  const most = present + Math.floor(free / countBodies([type]));
  const name = color ? `${color} ${type}` : type;

  function pick(count: number) {
    table.setCount(type, color, count);
    onPicked();
  }

  return (
    <View style={styles.picker}>
      <Text variant="label">Or choose a die and its colour</Text>
      <Choice
        label="Die"
        columns={4}
        options={DIE_TYPES.map((value) => ({ value, label: value }))}
        value={type}
        onChange={(value) => {
          Keyboard.dismiss();
          setType(value);
        }}
      />
      <ColorTiles color={color} onChange={setColor} />
      <Text variant="label">
        {most > 0 ? `How many ${name}? Up to ${most}` : `The table has no room for a ${name}`}
      </Text>
      <Tiles>
        {Array.from({ length: most }, (_, index) => index + 1).map((count) => (
          <Tile
            key={count}
            columns={6}
            role="button"
            aria-checked={undefined}
            aria-label={`${count} ${name}`}
            label={count}
            chosen={count === present}
            onPress={() => pick(count)}
          />
        ))}
      </Tiles>
    </View>
  );
});

const styles = StyleSheet.create({
  picker: { gap: space.s },
});
