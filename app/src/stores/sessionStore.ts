import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useHomeStore, type HomeNote } from './homeStore';
import {
  SESSION_FORMAT_VERSION,
  sessionSchema,
  type GameMemory,
  type LocalSession,
} from './sessionFormat';

const NO_GAME: GameMemory = {
  code: '',
  openRequests: [],
  lastRequestId: null,
  recentPayments: [],
  seen: null,
};

export const useSessionStore = create(
  persist<LocalSession>(
    () => ({
      deviceUserId: null,
      currentRoomId: null,
      lastName: '',
      padView: 'notes',
      game: NO_GAME,
      leftGames: {},
    }),
    {
      name: 'board-game-money.session',
      version: SESSION_FORMAT_VERSION,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      migrate: (stored) => sessionSchema.parse(stored),
      merge: (stored, fresh) =>
        stored === undefined ? fresh : sessionSchema.parse(stored),
      onRehydrateStorage: () => (_session, error) => {
        if (error) useHomeStore.setState({ note: 'unreadable' });
      },
    }
  )
);

/** Resolves once stored. A full disk only costs the memory of it after a restart. */
export async function rememberGame(
  changes: Partial<GameMemory>
): Promise<void> {
  await Promise.allSettled([
    useSessionStore.setState(({ game }) => ({ game: { ...game, ...changes } })),
  ]);
}

export function enterRoom(roomId: string, code: string, name: string): void {
  useHomeStore.setState({ note: null });
  useSessionStore.setState(({ currentRoomId, game, leftGames }) => {
    const games = currentRoomId
      ? { ...leftGames, [currentRoomId]: game }
      : leftGames;
    const unsettled = Object.entries(games).filter(
      ([id, { openRequests }]) => id !== roomId && openRequests.length > 0
    );
    return {
      currentRoomId: roomId,
      lastName: name,
      game: games[roomId] ?? { ...NO_GAME, code },
      leftGames: Object.fromEntries(unsettled),
    };
  });
}

export function leaveRoom(note: HomeNote | null): void {
  useHomeStore.setState({ note });
  useSessionStore.setState({ currentRoomId: null, game: NO_GAME });
}
