import { hash } from 'node:crypto';

/** Short and nameless: what is stored of a file names nobody. */
export function fingerprint(values: unknown[]): string {
  return hash('sha256', values.join('\0'), 'base64url').slice(0, 22);
}
