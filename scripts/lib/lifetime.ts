/** Something that the user can put right. Shown as one line, with no stack. */
export class Failure extends Error {}

const cleanups: (() => unknown)[] = [];
let exiting = false;

/** Runs when the script ends, fails or is interrupted; the newest first. */
export function onExit(cleanup: () => unknown): void {
  cleanups.push(cleanup);
}

async function exit(code: number): Promise<void> {
  if (exiting) return;
  exiting = true;
  while (cleanups.length > 0) {
    await Promise.allSettled([cleanups.pop()?.()]);
  }
  process.exit(code);
}

export async function runScript(main: () => Promise<void>): Promise<void> {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => exit(130));
  }
  // A closed terminal must not cut the clean-up short.
  process.stdout.on('error', () => exit(130));
  try {
    await main();
    await exit(0);
  } catch (error) {
    if (!exiting)
      console.error(error instanceof Failure ? error.message : error);
    await exit(1);
  }
}
