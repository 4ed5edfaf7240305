import chiSquareCdf from '@stdlib/stats-base-dists-chisquare-cdf';

const sum = (values: readonly number[]) => values.reduce((total, value) => total + value, 0);

/** The chance that equally likely outcomes would be counted at least this unevenly. */
export function uniformityP(counts: readonly number[]): number {
  const expected = sum(counts) / counts.length;
  const statistic = sum(counts.map((count) => (count - expected) ** 2 / expected));
  return 1 - chiSquareCdf(statistic, counts.length - 1);
}

/** The chance that two independent values would fill this table of pairs at least this unevenly. */
export function independenceP(table: readonly number[][]): number {
  const rows = table.map(sum);
  const columns = table[0]!.map((_, column) => sum(table.map((row) => row[column]!)));
  const total = sum(rows);
  const terms = table.flatMap((row, y) =>
    row.map((count, x) => {
      const expected = (rows[y]! * columns[x]!) / total;
      return (count - expected) ** 2 / expected;
    }),
  );
  return 1 - chiSquareCdf(sum(terms), (rows.length - 1) * (columns.length - 1));
}
