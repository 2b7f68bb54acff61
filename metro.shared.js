const path = require("node:path");

const { withNativeWind } = require("nativewind/metro");

/** The bundler settings that the production and development entries share. */
exports.applySharedSettings = (config, transformOptions = {}) => {
  // A module is then evaluated on first use, which keeps catalogues and export code out of launch.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true, ...transformOptions },
  });

  return withNativeWind(config, {
    input: path.join(__dirname, "global.css"),
    configPath: path.join(config.projectRoot, "tailwind.config.ts"),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
