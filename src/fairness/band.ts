import { sumOf } from '../dice/sum';

/** At any one look, a fair die has some face outside its band less than one time in this many. */
export const STRAY_ODDS = 200;

/** Counts that are this much less likely than the likeliest one cannot move the band. */
const NEGLIGIBLE = 1e-12;

export interface Band {
  low: number;
  mean: number;
  high: number;
}

/** Where each face of a fair die is expected to be: all but the two tails of its binomial. */
export function expectedBand(counts: readonly number[]): Band {
  const sides = counts.length;
  const rolls = sumOf(counts);
  const likeliest = Math.floor((rolls + 1) / sides);
  /** The chance of k + 1 over the chance of k. */
  const ratio = (k: number) => (rolls - k) / (k + 1) / (sides - 1);
  const above = runningProducts((step) => ratio(likeliest + step));
  const below = runningProducts((step) => 1 / ratio(likeliest - step - 1));
  const tail = (1 + sumOf(above) + sumOf(below)) / (2 * sides * STRAY_ODDS);
  return {
    low: likeliest - lengthWithout(below, tail),
    mean: rolls / sides,
    high: likeliest + lengthWithout(above, tail),
  };
}

export function isOutside(count: number, { low, high }: Band): boolean {
  return count < low || count > high;
}

function runningProducts(factorAt: (step: number) => number): number[] {
  const products: number[] = [];
  for (let product = factorAt(0); product > NEGLIGIBLE; product *= factorAt(products.length)) {
    products.push(product);
  }
  return products;
}

/** How many of the weights are left once no more than `tail` has been taken off their end. */
function lengthWithout(weights: readonly number[], tail: number): number {
  let taken = 0;
  return weights.findLastIndex((weight) => (taken += weight) > tail) + 1;
}
