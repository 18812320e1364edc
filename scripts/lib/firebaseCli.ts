import { findOnPath, run } from './processes';

/** The newest line that runs on Java 17. */
const PINNED_CLI = 'firebase-tools@14.27.0';

/** A path, so that signals reach the CLI itself and not an `npx` around it. */
export async function findFirebaseCli(): Promise<string> {
  const locate = [
    '--yes',
    '--package',
    PINNED_CLI,
    '--call',
    'command -v firebase',
  ];
  return (
    findOnPath('firebase') ??
    (await run('npx', locate, { stdio: 'pipe' })).trim()
  );
}
