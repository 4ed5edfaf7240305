import { Platform } from 'react-native';
import { useTextScale } from './textScale';
import { type TextVariant, textVariants } from './theme';

/** The props that set text in a variant, and the height of one of its lines as it is drawn. */
export function useTypography(variant: TextVariant, maxScale: number = textVariants[variant].max) {
  const { font, size, line } = textVariants[variant];
  const scale = Math.min(useTextScale(), maxScale);
  // Phones enlarge text themselves, up to `maxFontSizeMultiplier`.
  const own = Platform.OS === 'web' ? scale : 1;
  return {
    style: { fontFamily: font, fontSize: size * own, lineHeight: line * own },
    maxFontSizeMultiplier: maxScale,
    lineHeight: line * scale,
  };
}
