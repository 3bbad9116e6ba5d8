import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

const HERMES_BYTECODE = 'c61fbc03c103191f';

// Reads what `npm run build` made.
const { fileMetadata } = JSON.parse(readFileSync('dist/metadata.json', 'utf8'));

for (const platform of ['ios', 'android']) {
  const { bundle } = fileMetadata[platform];
  assert.equal(readFileSync(`dist/${bundle}`).toString('hex', 0, 8), HERMES_BYTECODE);
  const sources = JSON.parse(readFileSync(`dist/${bundle}.map`, 'utf8')).sources.map((path) =>
    path.replaceAll('\\', '/'),
  );
  const matching = (pattern) => sources.filter((path) => pattern.test(path));

  assert.equal(matching(/^\/src\/device\/phone\/microphone\.ts$/).length, 1);
  assert.deepEqual(
    matching(/^\/(dev|test|bench)\/|node_modules\/(react-native-web|idb-keyval|pure-rand)\//),
    [],
  );
  assert.deepEqual(matching(/date-fns\/locale\/(?!_lib|en-US|ko)/), []);
  assert.deepEqual(matching(/glyphmaps\/(?!Ionicons)/), []);
  // expo-router itself brings Material Symbols on Android.
  assert.deepEqual(matching(/\/(?!Pretendard|Ionicons|MaterialSymbols_400)[^/]*\.[ot]tf$/), []);
  console.log(
    `${platform}: ${sources.length} modules as bytecode, none from dev/, test/ or bench/`,
  );
}
