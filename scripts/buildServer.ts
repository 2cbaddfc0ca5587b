import { build } from 'esbuild';
import backend from '../backend/package.json' with { type: 'json' };
import core from '../core/package.json' with { type: 'json' };
import { fromRoot } from './paths';

/** Bundles the server with `core`. Other people's packages stay in node_modules. */
export async function buildServer(): Promise<void> {
  const packages = Object.keys({ ...backend.dependencies, ...core.dependencies });
  await build({
    absWorkingDir: fromRoot('backend'),
    entryPoints: ['src/index.ts', 'src/operator.ts'],
    outdir: 'dist',
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    sourcemap: true,
    external: packages.filter((name) => name !== core.name),
  });
}
