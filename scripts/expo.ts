import { execSync, spawnSync } from 'node:child_process';
import { cpSync, rmSync } from 'node:fs';
import { fromRoot } from './paths';

/** `mobile` has the production entry; `dev` has the one that hands in the stand-ins. */
export type ExpoProject = 'mobile' | 'dev';

/** Nothing here needs Expo's servers, so its commands also work without internet. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Makes the generated files that Expo reads. */
export function prepareForExpo(): void {
  execSync('npm run --silent build', { cwd: fromRoot('core'), stdio: 'inherit' });
  // Expo reads `public/` only from inside the project that it runs.
  const [source, copy] = [fromRoot('mobile/public'), fromRoot('dev/public')];
  rmSync(copy, { recursive: true, force: true });
  cpSync(source, copy, { recursive: true });
}

export function expoExport(project: ExpoProject, options: string): void {
  prepareForExpo();
  const { status, stdout, stderr } = spawnSync(`npx expo export ${options}`, {
    cwd: fromRoot(project),
    // Without an address of its own, the web app calls the server that served it.
    env: { ...EXPO_ENV, ...process.env, EXPO_NO_DOTENV: '1', EXPO_PUBLIC_API_URL: undefined },
    shell: true,
    encoding: 'utf8',
  });
  if (status !== 0) throw new Error(`expo export failed in ${project}/\n${stdout}\n${stderr}`);
}
