import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fromRoot } from '../../scripts/paths';

/** Runs the built server, or another script, until the process logs its port. */
export async function startServerProcess(
  env: Record<string, string>,
  args = ['backend/dist/index.js'],
) {
  const child = spawn(process.execPath, args, {
    cwd: fromRoot(''),
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit').then(([code]) => code as number | null);
  let port = 0;
  for await (const line of createInterface(child.stdout)) {
    port = Number(/"port":(\d+)/.exec(line)?.[1] ?? 0);
    if (port) break;
  }
  if (!port) throw new Error(`The server ended with code ${await exited} before it listened`);
  return {
    pid: child.pid as number,
    port,
    url: `http://127.0.0.1:${port}`,
    output: child.stdout.resume(),
    exited,
    /** Answers with the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
