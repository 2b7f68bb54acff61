declare module "*.wasm" {
  const assetId: number;
  export = assetId;
}
