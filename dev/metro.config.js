const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const { applySharedSettings } = require("../metro.shared");

// Expo passes only variables with this prefix to the bundle.
process.env.EXPO_PUBLIC_API_PORT = process.env.API_PORT || "8000";

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, "..")];
// SQLite and Skia run as WebAssembly in the browser preview.
config.resolver.assetExts.push("wasm");

// In the browser, Skia depends on a side effect of an import whose value it never reads.
module.exports = applySharedSettings(config, { nonInlinedRequires: ["../specs/NativeSkiaModule"] });
