declare module '*.jpg' {
  /** Metro's id of the bundled asset. */
  const assetId: number;
  export default assetId;
}

declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}
