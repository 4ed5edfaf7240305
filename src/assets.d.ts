/** Metro turns an imported file into an asset number; Vite turns it into a URL. */
type BundledAsset = number | string;

declare module '*.png' {
  const asset: BundledAsset;
  export default asset;
}

declare module '*.webp' {
  const asset: BundledAsset;
  export default asset;
}
