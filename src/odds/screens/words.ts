/** With a true minus sign, and at most this many decimals. */
export function formatNumber(number: number, decimals = 1): string {
  return (Number(number.toFixed(decimals)) || 0).toLocaleString().replace('-', '−');
}

/** A percentage, or "1 in 1,296" when that is too small. Only a certainty is 100%. */
export function formatChance(chance: number, isCertain = false): string {
  if (isCertain) return '100%';
  if (chance >= 0.9995) return 'over 99.9%';
  if (chance >= 0.005 || chance === 0) return `${formatNumber(chance * 100)}%`;
  if (chance < 0.99e-6) return 'under 1 in a million';
  return `1 in ${Math.round(Number((1 / chance).toPrecision(4))).toLocaleString()}`;
}
