// Exports the production bundles and fails if one holds a file of ours from dev/ or a test folder.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildServer } from './buildServer';
import { expoExport } from './expo';
import { fromRoot } from './paths';

const NOT_SHIPPED = /(^|\/)(dev|test|bench)\//;

function ourSources(dir: string): string[] {
  return readdirSync(dir)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name): string[] => JSON.parse(readFileSync(join(dir, name), 'utf8')).sources)
    .filter((source) => !source.includes('node_modules/'));
}

await buildServer();
// Hermes ships its compiler for Linux on x64 only.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';
expoExport('mobile', `--platform all --source-maps true --output-dir .cache/bundles ${bytecode}`);

const bundles = {
  server: 'backend/dist',
  ios: 'mobile/.cache/bundles/_expo/static/js/ios',
  android: 'mobile/.cache/bundles/_expo/static/js/android',
  web: 'mobile/.cache/bundles/_expo/static/js/web',
};
for (const [name, dir] of Object.entries(bundles)) {
  const sources = ourSources(fromRoot(dir));
  if (sources.length === 0) throw new Error(`The ${name} source maps list none of our files.`);
  const strays = sources.filter((source) => NOT_SHIPPED.test(source));
  if (strays.length > 0) throw new Error(`The ${name} bundle holds:\n${strays.join('\n')}`);
  console.log(`${name}: ${sources.length} files of ours, none from dev/ or a test folder`);
}
