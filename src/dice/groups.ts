import { DIE_COLORS, type DieColor } from './dieColor';
import { type Evaluation, type JudgedDie, scoreOf } from './evaluate';
import { type Formula, diceTermsOf, leavesOf, signOf } from './formula';
import { sumOf } from './sum';

/** The dice and numbers that share a label. */
export interface Group {
  label: string;
  /** A group of numbers alone has none. */
  color?: DieColor;
  dice: JudgedDie[];
  /** What its dice come to. */
  subtotal: number;
  /** What its numbers add to that. */
  bonus: number;
}

/** Kinds of damage, under the colour that players expect of each. */
const DAMAGE: Record<DieColor, RegExp> = {
  blue: /^(cold|ice|frost|thunder)$/i,
  yellow: /^(radiant|lightning|holy)$/i,
  purple: /^(psychic|force)$/i,
  green: /^(poison|acid)$/i,
  orange: /^fire$/i,
  white: /^(slashing|piercing|bludgeoning)$/i,
  black: /^necrotic$/i,
  red: /^bleed$/i,
};

export const isDamage = (label: string): boolean =>
  DIE_COLORS.some((color) => DAMAGE[color].test(label));

/** A colour for each label on dice: the one that it names, one that suits it, or the next free. */
export function colorsOf({ terms }: Formula): Map<string | undefined, DieColor> {
  const colors = new Map<string | undefined, DieColor>();
  const claims = [
    (label: string, color: DieColor) => label.toLowerCase() === color,
    (label: string, color: DieColor) => DAMAGE[color].test(label),
    () => true,
  ];
  for (const suits of claims) {
    for (const { label } of diceTermsOf(terms)) {
      if (label === undefined || colors.has(label)) continue;
      const taken = [...colors.values()];
      const color = DIE_COLORS.find((each) => !taken.includes(each) && suits(label, each));
      if (color) colors.set(label, color);
    }
  }
  return colors;
}

export function groupsOf({ formula, dice: all }: Evaluation): Group[] {
  const colors = colorsOf(formula);
  const numbers = numbersByLabel(formula);
  return [...new Set(leavesOf(formula.terms).flatMap(({ label }) => label ?? []))].map((label) => {
    const dice = all.filter(({ term }) => term.label === label);
    const subtotal = sumOf(dice.map((die) => signOf(die.term) * scoreOf(die, die.term)));
    return { label, color: colors.get(label), dice, subtotal, bonus: numbers.get(label) ?? 0 };
  });
}

/** As in a monster's attack, a number that follows dice of a kind of damage is of that kind too. */
function numbersByLabel({ terms }: Formula): Map<string | undefined, number> {
  const sums = new Map<string | undefined, number>();
  let damage: string | undefined;
  for (const term of terms) {
    if (term.kind === 'number') {
      const label = term.label ?? damage;
      sums.set(label, (sums.get(label) ?? 0) + signOf(term) * term.value);
    } else {
      damage = term.kind === 'dice' && term.label && isDamage(term.label) ? term.label : undefined;
    }
  }
  return sums;
}
