/** Vite copies the file into the build and gives its address. */
declare module '*.wasm?url' {
  const url: string;
  export default url;
}
