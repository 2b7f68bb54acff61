import canvasKitAsset from "canvaskit-wasm/bin/full/canvaskit.wasm";
import { Asset } from "expo-asset";

export const loadSkia = async (): Promise<void> => {
  const { LoadSkiaWeb } = await import("@shopify/react-native-skia/lib/module/web");
  await LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitAsset).uri });
};
