export const colors = {
  table: '#15110E',
  raised: '#221C17',
  pressed: '#332A22',
  line: '#3A3028',
  outline: '#857564',
  text: '#F4EBDD',
  muted: '#B3A592',
  accent: '#E8B257',
  accentPressed: '#CC963C',
  onAccent: '#21160A',
  danger: '#F29382',
  felt: '#17402F',
  scrim: 'rgba(8, 6, 4, 0.72)',
} as const;

export const fonts = {
  display: 'BreeSerif-Regular',
  body: 'Barlow-Medium',
  strong: 'Barlow-SemiBold',
} as const;

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;

export const radius = { control: 10, panel: 14 } as const;

/** The least width and height of anything that can be tapped, in points. */
export const TOUCH_TARGET = 44;

/** Lists and forms are centred at this width in a wide window. */
export const PAGE_WIDTH = 640;
