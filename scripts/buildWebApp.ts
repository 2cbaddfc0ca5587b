import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { expoExport, type ExpoProject } from './expo';
import { makeInstallable } from './installable';
import { fromRoot } from './paths';

/** Exports a project's web app into its `dist/`. */
export async function buildWebApp(project: ExpoProject): Promise<void> {
  expoExport(project, '--platform web');
  await makeInstallable(fromRoot(`${project}/dist`));
}

/** Writes `.gz` and `.br` beside each text file, so the server never compresses while it answers. */
export async function compressFiles(dir: string): Promise<void> {
  const names = await readdir(dir, { recursive: true });
  const files = names.filter((name) => /\.(js|css|html|json|svg|ttf)$/.test(name));
  await Promise.all(
    files.map(async (name) => {
      const path = join(dir, name);
      const content = await readFile(path);
      await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: 9 }));
      await writeFile(`${path}.br`, await promisify(brotliCompress)(content));
    }),
  );
}
