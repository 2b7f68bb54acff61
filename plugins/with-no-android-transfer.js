const fs = require("node:fs/promises");
const path = require("node:path");

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const RESOURCE_NAME = "data_extraction_rules";
const EXCLUSIONS = ["root", "file", "database", "sharedpref", "external"]
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join("\n");
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

const writeRules = async (config) => {
  const directory = path.join(config.modRequest.platformProjectRoot, "app/src/main/res/xml");
  await fs.mkdir(directory, { recursive: true });
  await fs.writeFile(path.join(directory, `${RESOURCE_NAME}.xml`), RULES);
  return config;
};

const referenceRules = (config) => {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$["android:dataExtractionRules"] = `@xml/${RESOURCE_NAME}`;
  return config;
};

/**
 * From Android 12, allowBackup=false no longer stops a phone-to-phone transfer, which would copy
 * the database without its key.
 */
module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ["android", writeRules]), referenceRules);
