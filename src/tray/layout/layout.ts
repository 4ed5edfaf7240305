import { type BodyKind, type DieType, bodyKindsOf } from '../../dice/dieType';
import { labelsOf } from '../../dice/result';
import { restingPose } from '../../throw/dieModel';
import type { Floor } from '../../throw/floor';
import type { Pose } from '../../throw/pose';

/** A die and the value it must show, wherever it is put. */
export interface ShownDie {
  id: string;
  type: DieType;
  value: number;
  held: boolean;
}

export interface PlacedDie extends ShownDie {
  /** One per body: tens, then units, for a d100. */
  poses: Pose[];
}

/** The throwing floor, and beyond its far edge the shelf, which has no depth when it is empty. */
export interface Space extends Floor {
  shelfDepth: number;
}

/** The tray at rest. It crosses threads, so it is plain data and is never changed in place. */
export interface Arrangement {
  space: Space;
  /** In table order. */
  dice: PlacedDie[];
}

export interface PlacedBody {
  /** Follows one body from arrangement to arrangement. */
  key: string;
  dieId: string;
  kind: BodyKind;
  held: boolean;
  /** Which d100 it is half of, when there are several to tell apart. */
  pair: number | null;
  pose: Pose;
}

/** From centre to centre of a d100's two bodies when they are laid side by side. */
const PAIR_SPACING = 1.32;

export function bodiesOf(dice: readonly PlacedDie[]): PlacedBody[] {
  const pairs = dice.filter(({ type }) => type === 'd100');
  return dice.flatMap((die) =>
    bodyKindsOf(die.type).map((kind, index) => ({
      key: `${die.id}/${kind}`,
      dieId: die.id,
      kind,
      held: die.held,
      pair: die.type === 'd100' && pairs.length > 1 ? pairs.indexOf(die) : null,
      pose: die.poses[index]!,
    })),
  );
}

/** Lays a die flat, centred on a spot. At heading 0 its numerals are upright. */
export function place(die: ShownDie, x: number, y: number, heading = 0): PlacedDie {
  const kinds = bodyKindsOf(die.type);
  const poses = labelsOf(die).map((label, index) => {
    const offset = (index - (kinds.length - 1) / 2) * PAIR_SPACING;
    return restingPose(kinds[index]!, label, x + offset, y, heading);
  });
  return { ...die, poses };
}
