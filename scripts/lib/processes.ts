import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { Failure, onExit } from './lifetime';

export function findOnPath(...programs: string[]): string | undefined {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return programs
    .flatMap((program) => folders.map((folder) => join(folder, program)))
    .find(existsSync);
}

/** Resolves to what the command printed, if `stdio` is 'pipe'. `env` adds to ours. */
export async function run(
  program: string,
  args: string[],
  options: SpawnOptions = {}
): Promise<string> {
  const child = spawn(program, args, {
    stdio: 'inherit',
    ...options,
    env: { ...process.env, ...options.env },
  });
  onExit(() => child.kill());
  let output = '';
  let errors = '';
  child.stdout?.on('data', (chunk) => (output += chunk));
  child.stderr?.on('data', (chunk) => (errors += chunk));

  const [code] = await once(child, 'close');
  if (code !== 0)
    throw new Failure(`${output}${errors}Failed: ${program} ${args.join(' ')}`);
  return output;
}
