// Fails when a release bundle holds development code. Takes the folder of `expo export --source-maps`.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

const FORBIDDEN_SOURCES = [
  /^\/(dev|test|e2e|bench|server)\//,
  /\.test\.tsx?$/,
  /\/node_modules\/(react-native-web|react-dom|canvaskit-wasm|html2canvas)\//,
];

function sourcesOf(platform: string): string[] {
  const folder = path.join(process.argv[2], '_expo', 'static', 'js', platform);
  const sourceMaps = fs.readdirSync(folder).filter((name) => name.endsWith('.map'));
  return sourceMaps.flatMap((name) => JSON.parse(fs.readFileSync(path.join(folder, name), 'utf8')).sources);
}

for (const platform of ['ios', 'android']) {
  const sources = sourcesOf(platform);
  // The patterns count on this way of writing paths.
  assert(sources.includes('/App.tsx'), `The ${platform} bundle does not list /App.tsx.`);

  const strays = sources.filter((source) => FORBIDDEN_SOURCES.some((pattern) => pattern.test(source)));
  assert(strays.length === 0, `The ${platform} bundle holds development code:\n${strays.join('\n')}`);
  console.log(`${platform}: none of ${sources.length} modules is development code`);
}
