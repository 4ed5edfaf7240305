import { Text as NativeText, type TextProps } from 'react-native';
import { type Color, type TextVariant, colors } from './theme';
import { useTypography } from './typography';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: Color;
  centered?: boolean;
  /** Lowers the variant's limit on enlargement, for text in a control that cannot grow. */
  maxScale?: number;
}

export function Text({ variant = 'body', color = 'text', centered, maxScale, ...props }: Props) {
  const { style, maxFontSizeMultiplier } = useTypography(variant, maxScale);
  return (
    <NativeText
      {...props}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[style, { color: colors[color] }, centered && { textAlign: 'center' }, props.style]}
    />
  );
}
