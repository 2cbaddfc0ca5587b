import { fileURLToPath } from 'node:url';

/** The absolute form of a path that is given from the repository's root. */
export function fromRoot(path: string): string {
  return fileURLToPath(new URL(`../${path}`, import.meta.url));
}
