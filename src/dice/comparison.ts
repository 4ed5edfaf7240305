const HOLDS = {
  '<': (a: number, b: number) => a < b,
  '<=': (a: number, b: number) => a <= b,
  '=': (a: number, b: number) => a === b,
  '<>': (a: number, b: number) => a !== b,
  '>=': (a: number, b: number) => a >= b,
  '>': (a: number, b: number) => a > b,
};

export interface Comparison {
  operator: keyof typeof HOLDS;
  value: number;
}

export function matches(value: number, comparison: Comparison | undefined): boolean {
  return comparison !== undefined && HOLDS[comparison.operator](value, comparison.value);
}
