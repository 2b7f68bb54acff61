// Takes the output directory of `expo export --source-maps`.
import assert from "node:assert/strict";
import { globSync, readFileSync } from "node:fs";

const DEVELOPMENT_SOURCE = /^\/(dev|test)\/|\.test\.tsx?$/;

for (const platform of ["ios", "android"]) {
  const [mapPath] = globSync(`${process.argv[2]}/**/${platform}/*.map`);
  assert(mapPath, `No source map was found for platform=${platform}`);
  const { sources } = JSON.parse(readFileSync(mapPath, "utf8")) as { sources: string[] };

  // Guards the pattern: it only works while paths start at the project's root.
  assert(sources.includes("/src/app/App.tsx"), `mapPath=${mapPath} does not list /src/app/App.tsx`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
