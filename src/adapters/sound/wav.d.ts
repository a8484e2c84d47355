/** Metro resolves an imported sound file to its asset id. */
declare module '*.wav' {
  const assetId: number;
  export default assetId;
}
