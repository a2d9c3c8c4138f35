/// <reference types="expo/types" />

/** Metro resolves an imported image to its asset ID. */
declare module '*.png' {
  const assetId: number;
  export default assetId;
}
