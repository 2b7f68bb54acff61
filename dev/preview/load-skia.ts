import canvasKitAsset from "canvaskit-wasm/bin/full/canvaskit.wasm";
import { Asset } from "expo-asset";
import { Platform } from "react-native";

/** Loads Skia's WebAssembly module in the browser. A phone has Skia built in. */
export const loadSkia = async (): Promise<void> => {
  // The import must stay inside this condition: it needs Node's fs, which fails a native export.
  if (Platform.OS === "web") {
    const { LoadSkiaWeb } = await import("@shopify/react-native-skia/lib/module/web");
    await LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitAsset).uri });
  }
};
