import { inRoot, run } from '../../scripts/run.mjs';

export function setup(): Promise<void> {
  return run(process.execPath, [inRoot('scripts/build.mjs'), 'server']);
}
