const { withGradleProperties } = require("expo/config-plugins");

const PROPERTY_KEY = "expo.camera.document-scanner-enabled";

/** expo-camera's own plugin has no option that drops this part of Google ML Kit. */
module.exports = (config) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = [
      ...modConfig.modResults.filter(({ key }) => key !== PROPERTY_KEY),
      { type: "property", key: PROPERTY_KEY, value: "false" },
    ];
    return modConfig;
  });
