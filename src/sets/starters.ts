import type { DieType } from '../dice/dieType';
import { parseNotation } from '../dice/notation/parse';
import type { NewSet } from './sets';

/** A bag for a kind of game. The player gets a copy, which is theirs to edit. */
export interface Starter {
  name: string;
  about: string;
  icon: DieType;
  /** Notation by name, the most used first. */
  sets: Record<string, string>;
}

export const STARTERS: readonly Starter[] = [
  {
    name: 'd20 fantasy',
    about: 'Attacks, advantage, damage',
    icon: 'd20',
    sets: {
      Attack: '1d20+7',
      Advantage: '2d20kh1+7',
      Greatsword: '2d6[slashing]+4',
      Disadvantage: '2d20kl1+7',
      'Blessed advantage': '2d20kh1+1d4+7',
      'Critical smite': '4d6[slashing]+4+6d8[radiant]',
      'Plain d20': '1d20',
      Fireball: '8d6[fire]',
      'Healing potion': '2d4+2',
      'Monster initiative': '8x 1d20+2',
      'Ability scores': '6x 4d6dl1',
    },
  },
  {
    name: 'Board games',
    about: 'Two dice, battles, a coin',
    icon: 'd6',
    sets: {
      'Two dice': '2d6',
      'One die': '1d6',
      'Battle 3 v 2': '3d6[attack]+2d6[defence]',
      'Battle 3 v 1': '3d6[attack]+1d6[defence]',
      'Battle 2 v 2': '2d6[attack]+2d6[defence]',
      'Battle 2 v 1': '2d6[attack]+1d6[defence]',
      'Battle 1 v 2': '1d6[attack]+2d6[defence]',
      'Battle 1 v 1': '1d6[attack]+1d6[defence]',
      'Coin toss': '1d2',
      'From 1 to 37': '1d37',
    },
  },
  {
    name: 'Five dice',
    about: 'Three throws, with holds',
    icon: 'd6',
    sets: { 'New turn': '5d6', 'Six dice': '6d6' },
  },
  {
    name: 'Wargame',
    about: 'Volleys that hit, wound and save',
    icon: 'd6',
    sets: {
      '30 shots': '30d6ro=1>=3',
      '20 shots': '20d6>=3',
      '10 shots': '10d6>=3',
      'Ten dice': '10d6',
      Wounds: '10d6>=4',
      Saves: '5d6>=3',
      Charge: '2d6',
      Damage: '1d3',
    },
  },
  {
    name: 'Dice pools',
    about: 'Count hits on d6 or d10',
    icon: 'd10',
    sets: {
      'Pool of 12': '12d6>=5',
      'Pool of 9': '9d6>=5',
      'Pool of 6': '6d6>=5',
      'Seven d10, two special': '5d10>=6+2d10>=6[special]',
      'Tens again': '5d10!=10>=8',
      'Best of three': '3d6kh1',
    },
  },
  {
    name: 'Percentile',
    about: 'Bonus and penalty dice',
    icon: 'd100',
    sets: {
      Check: '1d100',
      'Bonus die': '1d100 bonus',
      'Penalty die': '1d100 penalty',
      'Two bonus dice': '1d100 bonus2',
      'Two penalty dice': '1d100 penalty2',
      Brawl: '1d3',
      Revolver: '1d10',
    },
  },
  {
    name: 'Wild die',
    about: 'Exploding trait and wild dice',
    icon: 'd8',
    sets: {
      'Trait d6': '{1d6!!, 1d6!![wild]}kh1',
      'Trait d8': '{1d8!!, 1d6!![wild]}kh1',
      'Trait d10': '{1d10!!, 1d6!![wild]}kh1',
      'Trait d12': '{1d12!!, 1d6!![wild]}kh1',
      'Trait d4': '{1d4!!, 1d6!![wild]}kh1',
      Unskilled: '{1d4!!, 1d6!![wild]}kh1-2',
      Damage: '2d6!!',
    },
  },
  {
    name: 'Story games',
    about: 'Fate dice, paired d12, moves',
    icon: 'd12',
    sets: {
      'Fate dice': '4dF',
      'Paired d12': '1d12[white]+1d12[purple]',
      Move: '2d6+1',
      'Table of 36': '1d66',
    },
  },
];

export function setsOf({ sets }: Starter): NewSet[] {
  return Object.entries(sets).map(([name, notation]) => ({
    name,
    formula: parseNotation(notation).formula!,
  }));
}
