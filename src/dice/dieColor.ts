/** In the order in which they are given to groups. Red is last because the classic skin is red. */
export const DIE_COLORS = [
  'blue',
  'yellow',
  'purple',
  'green',
  'orange',
  'white',
  'black',
  'red',
] as const;

export type DieColor = (typeof DIE_COLORS)[number];
