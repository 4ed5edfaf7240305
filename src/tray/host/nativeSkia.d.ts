// Skia's source does not pass this project's type checks, so its published types stand in for it.
export { Skia } from '@shopify/react-native-skia/lib/typescript/src/skia/Skia';
export { SkiaViewApi } from '@shopify/react-native-skia/lib/typescript/src/views/api';
export { SkiaPictureView } from '@shopify/react-native-skia/lib/typescript/src/views/SkiaPictureView';
