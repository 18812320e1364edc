// Plain JavaScript, because it runs before anything is installed.
import { spawnSync } from 'node:child_process';
import { statSync } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';

process.chdir(fileURLToPath(new URL('..', import.meta.url)));

const changedAt = (path) =>
  statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;

if (
  changedAt('node_modules/.package-lock.json') < changedAt('package-lock.json')
) {
  console.log('Installing packages…');
  const install =
    'npm install --no-save --include=dev --no-audit --no-fund --loglevel=error';
  if (spawnSync(install, { shell: true, stdio: 'inherit' }).status !== 0)
    process.exit(1);
}

await import('tsx');
const [script, ...args] = process.argv.slice(2);
const { runScript } = await import('./lib/lifetime.ts');
const { main } = await import(pathToFileURL(script).href);
await runScript(() => main(args));
