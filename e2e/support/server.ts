import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

export const ADMIN_PHONE = '+12025550100';
const COMMAND = fileURLToPath(new URL('../../dist/fieldops.js', import.meta.url));
const PATIENCE_MS = 20_000;
const GREETINGS = { serve: 'Field Ops is at ', demo: 'The Field Ops demo is at ' };

export interface Server {
  url: string;
  /** Waits for a code for this number that has not been read yet. */
  nextCode(phone: string): Promise<string>;
  stop(): Promise<void>;
}

/** Runs the built command on an empty folder, and reads its console as an operator would. */
export async function startServer(command: keyof typeof GREETINGS = 'serve'): Promise<Server> {
  const dataDir = await mkdtemp(join(tmpdir(), 'fieldops-e2e-'));
  // Nothing is inherited, so a developer's DATABASE_URL or webhook is never used.
  const child = spawn(process.execPath, [COMMAND, command], {
    env: { PORT: '0', DATA_DIR: dataDir, ADMIN_PHONE, LOG_LEVEL: 'error' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  let unread = '';
  child.stdout.on('data', (chunk: Buffer) => (unread += chunk.toString()));

  const stop = async (): Promise<void> => {
    child.kill();
    await exited;
    await rm(dataDir, { recursive: true, force: true });
  };
  const readAfter = async (prefix: string): Promise<string> => {
    const deadline = Date.now() + PATIENCE_MS;
    while (child.exitCode === null && Date.now() < deadline) {
      const line = unread
        .split('\n')
        .slice(0, -1)
        .find((each) => each.startsWith(prefix));
      if (line) {
        unread = unread.replace(`${line}\n`, '');
        return line.slice(prefix.length).trim();
      }
      await sleep(20);
    }
    await stop();
    throw new Error(`The server never printed "${prefix}". Has \`npm run build\` been run?`);
  };
  return {
    url: await readAfter(GREETINGS[command]),
    nextCode: (phone) => readAfter(`Sign-in code for ${phone}: `),
    stop,
  };
}
