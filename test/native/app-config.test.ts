import { execSync } from "node:child_process";

const { android, ios } = JSON.parse(execSync("npx expo config --type introspect --json"))._internal
  .modResults;
const { manifest } = android.manifest;

const getGradleProperty = (name) => android.gradleProperties.find(({ key }) => key === name).value;

const listAndroidPermissions = (isBlocked) =>
  manifest["uses-permission"]
    .filter(({ $ }) => ($["tools:node"] === "remove") === isBlocked)
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
    .sort();

it("requests only the Android permissions in use", () => {
  expect(listAndroidPermissions(false)).toEqual([
    "CAMERA",
    "INTERNET",
    "USE_BIOMETRIC",
    "USE_FINGERPRINT",
    "VIBRATE",
  ]);
});

it("blocks the microphone and storage permissions that libraries declare", () => {
  expect(listAndroidPermissions(true)).toEqual(
    expect.arrayContaining(["READ_EXTERNAL_STORAGE", "RECORD_AUDIO", "WRITE_EXTERNAL_STORAGE"]),
  );
});

it("describes only the iOS permissions in use", () => {
  // expo-dev-client adds the local network entry, and strips it from release builds.
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith("UsageDescription"))
      .sort(),
  ).toEqual([
    "NSCameraUsageDescription",
    "NSFaceIDUsageDescription",
    "NSLocalNetworkUsageDescription",
  ]);
});

it("has no push entitlement", () => {
  expect(ios.entitlements).toEqual({});
});

it("stays out of Android backups and transfers", () => {
  expect(manifest.application[0].$).toMatchObject({
    "android:allowBackup": "false",
    "android:dataExtractionRules": "@xml/data_extraction_rules",
  });
});

it("builds with SQLCipher on both platforms", () => {
  expect(getGradleProperty("expo.sqlite.useSQLCipher")).toBe("true");
  expect(ios.podfileProperties["expo.sqlite.useSQLCipher"]).toBe("true");
});

it("leaves out both ML Kit scanners", () => {
  expect(getGradleProperty("expo.camera.barcode-scanner-enabled")).toBe("false");
  expect(getGradleProperty("expo.camera.document-scanner-enabled")).toBe("false");
});
