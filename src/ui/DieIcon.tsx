import Svg, { Path } from 'react-native-svg';
import outlines from '../../assets/dieOutlines.json';
import type { DieType } from '../dice/dieType';
import { type Color, colors } from './theme';

interface Props {
  type: DieType;
  size: number;
  color?: Color;
}

/** A line drawing of a die. */
export function DieIcon({ type, size, color = 'muted' }: Props) {
  const { silhouette, facets } = outlines[type];
  const line = { stroke: colors[color], strokeLinejoin: 'round', strokeLinecap: 'round' } as const;
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Path d={silhouette} {...line} strokeWidth={2.2} fill={colors[color]} fillOpacity={0.12} />
      <Path d={facets} {...line} strokeWidth={1.4} fill="none" />
    </Svg>
  );
}
