/** Vite copies the file into the build and gives its address. */
declare module '*.wasm?url' {
  const url: string;
  export default url;
}

/** Vite bundles the file by itself and gives a class that starts it. */
declare module '*?worker' {
  const BundledWorker: new () => Worker;
  export default BundledWorker;
}

/** See `chunkUrl.mts`. */
declare module '*?chunkUrl' {
  const url: string;
  export default url;
}
