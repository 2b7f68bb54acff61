const { getDefaultConfig } = require("expo/metro-config");

const { applySharedSettings } = require("./metro.shared");

module.exports = applySharedSettings(getDefaultConfig(__dirname));
