import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { Image, StyleSheet, View, useWindowDimensions } from 'react-native';
import { toaster } from '../../platform/toaster';
import { previewOf } from '../../skins/previews';
import { SKINS, type Skin } from '../../skins/skins';
import { Check, Lock } from '../../ui/icons';
import { imageSource } from '../../ui/imageSource';
import { Page } from '../../ui/Page';
import { useStore } from '../../ui/stores';
import { Text } from '../../ui/Text';
import { useTextScale } from '../../ui/textScale';
import { PAGE_WIDTH, colors, radius, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { SettingsStore } from '../settings';

/** The least width of a tile at normal text size. */
const TILE_WIDTH = 150;

export const SkinsScreen = observer(() => {
  const navigation = useNavigation();
  const settings = useStore(SettingsStore);
  const room = Math.min(useWindowDimensions().width, PAGE_WIDTH) / useTextScale();
  const columns = Math.min(3, Math.max(1, Math.floor(room / TILE_WIDTH)));

  const choose = (skin: Skin) => {
    if (settings.isLocked(skin)) return navigation.navigate('Purchase', { skin: skin.id });
    if (settings.change({ selectedSkinId: skin.id })) toaster.show(`${skin.name} applied`, 'done');
  };

  return (
    <Page title="Skins">
      <View style={styles.grid}>
        {SKINS.map((skin) => {
          const locked = settings.isLocked(skin);
          const applied = skin.id === settings.skin.id;
          const state = locked ? ', locked' : applied ? ', in use' : '';
          return (
            <Touchable
              key={skin.id}
              testID={`skin-${skin.id}`}
              aria-label={`${skin.name} ${skin.description}${state}`}
              onPress={() => choose(skin)}
              style={[styles.tile, { width: `${100 / columns}%` }]}
            >
              <View style={[styles.frame, applied && styles.applied]}>
                <Image source={imageSource(previewOf(skin.id))} alt="" style={styles.preview} />
                {(locked || applied) && (
                  <View
                    testID={locked ? 'padlock' : undefined}
                    style={[styles.mark, applied && styles.tick]}
                  >
                    {locked ? (
                      <Lock size={15} color={colors.text} />
                    ) : (
                      <Check size={17} strokeWidth={3} color={colors.onAccent} />
                    )}
                  </View>
                )}
              </View>
              <Text variant="label" color={applied ? 'accent' : 'text'}>
                {skin.name}
              </Text>
              <Text variant="caption" color="muted">
                {skin.description}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Page>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: space.s },
  tile: { padding: space.s, borderRadius: radius.panel },
  frame: {
    aspectRatio: 4 / 3,
    marginBottom: space.xs,
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: colors.line,
    borderRadius: radius.panel,
    backgroundColor: colors.felt,
  },
  applied: { borderColor: colors.accent },
  preview: { width: '100%', height: '100%' },
  mark: {
    position: 'absolute',
    top: 6,
    right: 6,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    backgroundColor: colors.scrim,
  },
  tick: { backgroundColor: colors.accent },
});
