import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { MOBILE_DIRECTORY, SERVER_BINARY_PATH, SERVER_DIRECTORY } from './paths';

/** Builds the dev server, and exports the preview unless `PREVIEW_DIRECTORY` names an existing export. */
export default function buildServerAndPreview() {
  execFileSync('go', ['build', '-o', SERVER_BINARY_PATH, './dev'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  if (process.env.PREVIEW_DIRECTORY) return;
  execFileSync('npm', ['run', 'export'], {
    cwd: path.join(MOBILE_DIRECTORY, 'dev'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
}
