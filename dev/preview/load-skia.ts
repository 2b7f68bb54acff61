import { Asset } from "expo-asset";
import { Platform } from "react-native";

/** Loads Skia's WebAssembly module in the browser. A phone has Skia built in. */
export const loadSkia = async (): Promise<void> => {
  // The imports must stay inside this condition: they need Node's fs, which fails a native export.
  if (Platform.OS === "web") {
    const { LoadSkiaWeb } = await import("@shopify/react-native-skia/lib/module/web");
    const { default: canvasKitAsset } = await import("canvaskit-wasm/bin/full/canvaskit.wasm");
    await LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitAsset).uri });
  }
};
