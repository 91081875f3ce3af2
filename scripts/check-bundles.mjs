// Fails if an exported phone bundle contains a module from the dev entry point or from the tests.
import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";

const FORBIDDEN_SOURCE = /apps\/mobile\/(dev|test|benchmarks)\/|\.test\.|\/react-native-web\//;

for (const platform of ["ios", "android"]) {
  const directory = `apps/mobile/dist/_expo/static/js/${platform}`;
  const sourceMapName = readdirSync(directory).find((name) => name.endsWith(".map"));
  const { sources } = JSON.parse(readFileSync(`${directory}/${sourceMapName}`, "utf8"));

  assert(
    sources.some((source) => source.endsWith("apps/mobile/index.ts")),
    `The ${platform} bundle does not contain the production entry point`,
  );
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/ or tests`);
}
