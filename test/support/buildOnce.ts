import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildWebApp } from '../../scripts/buildWebApp';
import { fromRoot } from '../../scripts/paths';

const INPUTS = ['package-lock.json', 'core', 'mobile', 'dev', 'scripts'];
const NOT_BUNDLED = /^(\..*|node_modules|dist|test|ios|android|sample|.*\.tsbuildinfo)$/;

function filesIn(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !NOT_BUNDLED.test(name) && join(path, name) !== fromRoot('dev/public'))
    .flatMap((name) => filesIn(join(path, name)));
}

/** Exports the dev entry's web app for all browser tests, unless nothing in it has changed. */
export default async function buildOnce(): Promise<void> {
  const hash = createHash('sha256');
  for (const file of INPUTS.map(fromRoot).flatMap(filesIn))
    hash.update(file).update(readFileSync(file));
  const fingerprint = hash.digest('hex');
  const stamp = fromRoot('dev/dist/.fingerprint');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;
  await buildWebApp('dev');
  writeFileSync(stamp, fingerprint);
}
