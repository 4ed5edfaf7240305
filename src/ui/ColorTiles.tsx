import { DIE_COLORS, type DieColor } from '../dice/dieColor';
import { groupColors } from './theme';
import { Tile, Tiles } from './Tiles';
import { SYMBOLS } from './words/breakdown';

interface Props {
  /** With none, the dice have the skin's own colour. */
  color: DieColor | undefined;
  onChange: (color: DieColor | undefined) => void;
}

export function ColorTiles({ color, onChange }: Props) {
  return (
    <Tiles role="radiogroup" aria-label="Colour">
      <Tile columns={5} label="Plain" chosen={!color} onPress={() => onChange(undefined)} />
      {DIE_COLORS.map((each) => (
        <Tile
          key={each}
          columns={5}
          aria-label={each}
          note={each}
          label={SYMBOLS[each]}
          ink={groupColors[each]}
          chosen={each === color}
          onPress={() => onChange(each)}
        />
      ))}
    </Tiles>
  );
}
