// Metro turns an imported asset into the number by which the app loads it.

declare module '*.db' {
  const assetId: number;
  export default assetId;
}

declare module '*.png' {
  const assetId: number;
  export default assetId;
}
