/** Metro resolves an asset to a numeric id, and Vite to a URL. */
declare module '*.ttf' {
  const source: number | string;
  export default source;
}

declare module '*.wasm?url' {
  const url: string;
  export default url;
}
