import { Pressable, StyleSheet, Text, View } from 'react-native';
import { colors, fonts, radius, space } from '../ui/theme';
import type { BannerProps } from './bannerProps';

/** The slot's height is fixed, so larger text than this would be cut off. */
const LARGEST_TEXT = 1.2;

/** The app's own advertisement, for the unlock. */
export function HouseBanner({
  interactive,
  onOpenPurchase,
}: Pick<BannerProps, 'interactive' | 'onOpenPurchase'>) {
  return (
    <Pressable
      role="button"
      disabled={!interactive}
      onPress={onOpenPurchase}
      style={({ pressed }) => [styles.banner, pressed && styles.pressed]}
    >
      <View style={styles.words}>
        <Text style={styles.title} numberOfLines={1} maxFontSizeMultiplier={LARGEST_TEXT}>
          Every dice skin, no ads
        </Text>
        <Text style={styles.detail} numberOfLines={1} maxFontSizeMultiplier={LARGEST_TEXT}>
          One purchase, yours to keep
        </Text>
      </View>
      <Text style={styles.action} maxFontSizeMultiplier={LARGEST_TEXT}>
        Unlock
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.control,
  },
  pressed: { backgroundColor: colors.pressed },
  words: { flex: 1 },
  title: { color: colors.text, fontFamily: fonts.strong, fontSize: 14 },
  detail: { color: colors.muted, fontFamily: fonts.body, fontSize: 12 },
  action: { color: colors.accent, fontFamily: fonts.strong, fontSize: 15 },
});
