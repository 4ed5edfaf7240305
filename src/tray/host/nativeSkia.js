// Metro keeps all of what is imported, and Skia's index brings a React reconciler and Reanimated.
// These modules are all that a picture view needs. They come from the package's source
// because Babel builds the native view's config from its TypeScript spec.
import '@shopify/react-native-skia/src/skia/NativeSetup';

export { Skia } from '@shopify/react-native-skia/src/skia/Skia';
export { SkiaViewApi } from '@shopify/react-native-skia/src/views/api';
export { SkiaPictureView } from '@shopify/react-native-skia/src/views/SkiaPictureView';
