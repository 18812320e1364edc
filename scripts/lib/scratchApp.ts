import { startEmulators, type Emulators } from './emulators';
import { findFreePort } from './ports';
import { serveWebApp } from './webApp';

/** A backend and a browser app on ports of their own, which keep nothing. */
export async function startScratchApp(
  name: string,
  entry?: string
): Promise<Emulators & { appUrl: string }> {
  const emulators = await startEmulators({ name, entry });
  const appUrl = await serveWebApp(
    `.build/${name}/web`,
    emulators.backend,
    await findFreePort()
  );
  return { ...emulators, appUrl };
}
