import { execFileSync } from "node:child_process";
import path from "node:path";

const PROJECT_DIRECTORY = path.resolve(__dirname, "../..");

/** Runs the command that the generated Podfile and settings.gradle run. */
const resolveBillingModule = (platform: "apple" | "android") => {
  const output = execFileSync(
    process.execPath,
    [require.resolve("expo/bin/autolinking"), "resolve", "--platform", platform, "--json"],
    { cwd: PROJECT_DIRECTORY, encoding: "utf8" },
  );
  const { modules } = JSON.parse(output) as { modules: { packageName: string }[] };
  return modules.find(({ packageName }) => packageName === "store-billing");
};

describe("Expo autolinking", () => {
  it("resolves the billing pod and its Swift class for apple", () => {
    expect(resolveBillingModule("apple")).toMatchObject({
      pods: [{ podName: "StoreBilling" }],
      modules: [{ class: "StoreBillingModule" }],
    });
  });

  it("resolves the billing Gradle project and its Kotlin class for android", () => {
    expect(resolveBillingModule("android")).toMatchObject({
      projects: [
        {
          name: "store-billing",
          modules: [{ classifier: "app.rangetally.storebilling.StoreBillingModule" }],
        },
      ],
    });
  });
});
