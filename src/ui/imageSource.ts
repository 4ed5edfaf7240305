import type { ImageSourcePropType } from 'react-native';

/** Metro bundles a picture as a number and Vite as a URL. */
export function imageSource(asset: BundledAsset): ImageSourcePropType {
  return typeof asset === 'string' ? { uri: asset } : asset;
}
