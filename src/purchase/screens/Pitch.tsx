import { Image, StyleSheet, View } from 'react-native';
import { previewOf } from '../../skins/previews';
import { SKINS } from '../../skins/skins';
import { Check } from '../../ui/icons';
import { imageSource } from '../../ui/imageSource';
import { Text } from '../../ui/Text';
import { colors, radius, space } from '../../ui/theme';

const PAID_SKINS = SKINS.filter((skin) => !skin.free);

const INCLUDED = [
  'No ads, ever',
  `${PAID_SKINS.length} more skins, for every die`,
  'Pay once, with no account',
  'A code to move it to a new phone',
];

/** What the unlock includes. */
export function Pitch() {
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
          <View key={id} role="listitem" style={styles.skin}>
            <View style={styles.frame}>
              <Image source={imageSource(previewOf(id))} alt="" style={styles.preview} />
            </View>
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
  skin: { width: '33.33%', gap: space.xs, padding: space.xs },
  frame: {
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.felt,
  },
  preview: { width: '100%', height: '100%' },
});
