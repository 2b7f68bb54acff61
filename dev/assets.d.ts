declare module "*.wasm" {
  const assetId: number;
  export = assetId;
}

declare module "*.jpg" {
  const assetId: number;
  export = assetId;
}
