// Takes the outputs of `expo export --source-maps` for the production and development entries.
import assert from "node:assert/strict";
import { globSync, readFileSync } from "node:fs";

const DEVELOPMENT_SOURCE = /^\/(dev|test)\/|\.test\.tsx?$/;
const STYLE_SHEET_REGISTRATION = /injectData\)\(\{.*"bg-background"/;

type IndexMap = { sections: { map: { sources: string[] } }[] };

const readOutput = (pattern: string): string => {
  const [filePath] = globSync(pattern);
  assert(filePath, `No file matches pattern=${pattern}`);
  return readFileSync(filePath, "utf8");
};

const [productionDirectory, developmentDirectory] = process.argv.slice(2);

for (const platform of ["ios", "android"]) {
  const { sections } = JSON.parse(
    readOutput(`${productionDirectory}/**/${platform}/*.map`),
  ) as IndexMap;
  const sources = sections.flatMap((section) => section.map.sources);
  // DEVELOPMENT_SOURCE only works while paths start at the project's root.
  assert(
    sources.includes("/src/app/App.tsx"),
    `platform=${platform} does not list /src/app/App.tsx`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
  );

  // Without this call a phone ignores every className, which the browser preview cannot show.
  for (const directory of [productionDirectory, developmentDirectory]) {
    const bundle = readOutput(`${directory}/**/${platform}/*.js`);
    assert(
      STYLE_SHEET_REGISTRATION.test(bundle),
      `directory=${directory} has no styles for platform=${platform}`,
    );
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
