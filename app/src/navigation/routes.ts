import { createNavigationContainerRef } from '@react-navigation/native';

export type Routes = {
  Home: undefined;
  CreateGame: undefined;
  Join: { code: string } | undefined;
  /** Lobby, Table or Results, as the room's status says. */
  Room: undefined;
  Transfer: undefined;
  BankOperation: undefined;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}

export const navigationRef = createNavigationContainerRef<Routes>();

/** Leaves one screen on top of Home, so that Back never finds a stale one. */
export function showOverHome(
  name?: 'Room' | 'Join',
  params?: Routes['Join']
): void {
  if (!navigationRef.isReady()) return;
  const routes = navigationRef.getRootState()?.routes ?? [];
  // A screen that keeps its key keeps its state, and does not slide in again.
  const keyOf = (wanted: string): string | undefined =>
    routes.find((route) => route.name === wanted)?.key;
  const top = name
    ? [{ name, params, key: params ? undefined : keyOf(name) }]
    : [];
  navigationRef.reset({
    routes: [{ name: 'Home', key: keyOf('Home') }, ...top],
  });
}
