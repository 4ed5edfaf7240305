export type Material = 'resin';

export interface Skin {
  id: string;
  name: string;
  /** Whether it can be used without the unlock. */
  free: boolean;
  builtIn: boolean;
  /** `pip` inks the numerals and pips, and `edge` tints the rounded edges. */
  palette: { body: string; pip: string; edge: string };
  material: Material;
}

export const CLASSIC: Skin = {
  id: 'classic',
  name: 'Classic',
  free: true,
  builtIn: true,
  palette: { body: '#A3121F', pip: '#FFF1D0', edge: '#C92A30' },
  material: 'resin',
};

export const SKINS: readonly Skin[] = [CLASSIC];

export function skinById(id: string): Skin | undefined {
  return SKINS.find((skin) => skin.id === id);
}
