import { resolve } from 'node:path';
import { build, preview } from 'vite';
import type { BackendSettings } from '../../app/src/services/backendSettings';
import { onExit } from './lifetime';
import { LOOPBACK } from './ports';

export async function buildWebApp(
  folder: string,
  backend: BackendSettings
): Promise<void> {
  await build({
    configFile: 'app/vite.config.mts',
    logLevel: 'warn',
    define: { __BACKEND__: JSON.stringify(backend) },
    build: { outDir: resolve(folder) },
  });
}

/** Builds the production browser app, serves it on loopback, and resolves to its address. */
export async function serveWebApp(
  folder: string,
  backend: BackendSettings,
  port: number
): Promise<string> {
  await buildWebApp(folder, backend);
  const server = await preview({
    configFile: false,
    build: { outDir: resolve(folder) },
    preview: { host: LOOPBACK, port, strictPort: true },
  });
  onExit(() => server.close());
  return `http://${LOOPBACK}:${port}`;
}
