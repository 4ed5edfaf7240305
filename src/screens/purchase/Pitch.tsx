import { Image, StyleSheet, View, useWindowDimensions } from 'react-native';
import { previewOf } from '../../skins/previews';
import { SKINS } from '../../skins/skins';
import { Check } from '../../ui/icons';
import { imageSource } from '../../ui/imageSource';
import { Text } from '../../ui/Text';
import { colors, radius, space } from '../../ui/theme';

const PAID_SKINS = SKINS.filter((skin) => !skin.free);

const INCLUDED = [
  'No ads, ever',
  `${PAID_SKINS.length} more skins, for every die and every roll`,
  'Pay once, with no subscription or account',
];

/** What the unlock includes. */
export function Pitch() {
  const columns = useWindowDimensions().width < 480 ? 3 : 4;
  return (
    <View style={styles.pitch}>
      <Text variant="title" role="heading" aria-level={2}>
        Unlock the whole dice bag
      </Text>
      <View role="list" style={styles.included}>
        {INCLUDED.map((line) => (
          <View key={line} role="listitem" style={styles.line}>
            <Check size={20} color={colors.accent} />
            <Text style={styles.lineText}>{line}</Text>
          </View>
        ))}
      </View>
      <View role="list" aria-label="Skins included" style={styles.skins}>
        {PAID_SKINS.map(({ id, name }) => (
          <View key={id} role="listitem" style={[styles.skin, { width: `${100 / columns}%` }]}>
            <Image source={imageSource(previewOf(id))} aria-hidden style={styles.preview} />
            <Text variant="caption" color="muted" centered maxScale={1.4}>
              {name}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: { gap: space.m, paddingHorizontal: space.l, paddingVertical: space.s },
  included: { gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  lineText: { flex: 1 },
  skins: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', margin: -space.xs },
  skin: { gap: space.xs, padding: space.xs },
  preview: { width: '100%', height: 'auto', aspectRatio: 4 / 3, borderRadius: radius.control },
});
