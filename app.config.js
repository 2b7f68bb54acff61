// app.json holds the configuration. This file only stops a build with an unsafe server address.
module.exports = ({ config }) => {
  const syncUrl = process.env.EXPO_PUBLIC_SYNC_URL;
  if (syncUrl && !syncUrl.startsWith("https://")) {
    throw new Error(`EXPO_PUBLIC_SYNC_URL=${syncUrl} must start with https://`);
  }
  return config;
};
