import AsyncStorage from '@react-native-async-storage/async-storage';
import { useHomeStore } from '../src/stores/homeStore';
import { useSessionStore } from '../src/stores/sessionStore';

// As released. Never edit it: a later format must still open this.
const FORMAT_1 = {
  deviceUserId: 'aki',
  currentRoomId: 'room',
  lastName: 'Aki',
  padView: 'keypad',
  leftGames: {},
  game: {
    code: 'K7MPQ2',
    openRequests: [
      {
        kind: 'transfer',
        playerIds: ['ben'],
        amountEach: 700,
        requestId: 'first',
      },
    ],
    lastRequestId: 'first',
    recentPayments: [
      { kind: 'bankCollect', playerIds: ['aki', 'ben'], amountEach: 50 },
    ],
    seen: { seq: 2, balance: 14_950 },
  },
};

test('a session of format 1 opens whole', async () => {
  await AsyncStorage.setItem(
    'board-game-money.session',
    JSON.stringify({ version: 1, state: FORMAT_1 })
  );
  await useSessionStore.persist.rehydrate();
  expect(useSessionStore.getState()).toEqual(FORMAT_1);
  expect(useHomeStore.getState().note).toBeNull();
});
