const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

// Expo passes only variables with this prefix to the bundle.
process.env.EXPO_PUBLIC_API_PORT = process.env.API_PORT || "8000";

const repositoryRoot = path.resolve(__dirname, "..");
const config = getDefaultConfig(__dirname);
config.watchFolders = [repositoryRoot];
// SQLite and Skia run as WebAssembly in the browser preview.
config.resolver.assetExts.push("wasm");

module.exports = withNativeWind(config, {
  input: path.join(repositoryRoot, "global.css"),
  configPath: path.join(repositoryRoot, "tailwind.config.ts"),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
