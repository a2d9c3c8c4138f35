/** Metro resolves an imported database to its asset ID. */
declare module '*.db' {
  const assetId: number;
  export default assetId;
}
