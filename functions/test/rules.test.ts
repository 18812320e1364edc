import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { backend, database, gameOf, lobbyOf, send, stored } from './support';

const PLAYERS = ['the host', 'a player'];
const OUTSIDERS = [
  'a removed player',
  'a player of another room',
  'a stranger',
  'a signed-out caller',
];

let environment, table, roomPath, uids, documents;
const as = (role) =>
  (uids[role]
    ? environment.authenticatedContext(uids[role])
    : environment.unauthenticatedContext()
  ).firestore();
const parentOf = (path) => path.slice(0, path.lastIndexOf('/'));

beforeAll(async () => {
  setLogLevel('silent');
  // No rules are passed: these tests judge the file that the emulator loaded, and that is deployed.
  environment = await initializeTestEnvironment({
    projectId: backend.projectId,
    firestore: {
      host: backend.emulators.host,
      port: backend.emulators.firestore.port,
    },
  });

  table = await lobbyOf(3);
  const { roomId, code } = table;
  const [host, player, removed] = table.players;
  await host.call('removePlayer', { roomId, playerId: removed.id });
  await host.call('startGame', { roomId });
  await send(table, player, [host], 700);

  roomPath = `rooms/${roomId}`;
  uids = {
    'the host': host.id,
    'a player': player.id,
    'a removed player': removed.id,
    'a player of another room': (await gameOf(2)).host.id,
    'a stranger': 'stranger',
  };
  documents = {
    room: roomPath,
    player: `${roomPath}/players/${player.id}`,
    transaction: `${roomPath}/transactions/${(await stored(table)).entries[0].id}`,
    code: `roomCodes/${code}`,
    limit: `rateLimits/${host.id}.newRooms`,
    unknown: 'unknown/document',
    nested: `${roomPath}/unknown/document`,
  };
  await database.doc(documents.unknown).set({ playerIds: [host.id] });
  await database.doc(documents.nested).set({ playerIds: [host.id] });
});

afterAll(() => environment.cleanup());

const roomReads = (db) => [
  () => db.doc(documents.room).get(),
  () => db.doc(documents.player).get(),
  () => db.doc(documents.transaction).get(),
  () => db.collection(`${roomPath}/players`).get(),
  () => db.collection(`${roomPath}/transactions`).get(),
  () =>
    db
      .collection(`${roomPath}/transactions`)
      .where('involvedIds', 'array-contains', uids['a player'])
      .orderBy('seq', 'desc')
      .get(),
];

test.each(PLAYERS)(
  '%s reads the room, its players and its history',
  async (role) => {
    for (const read of roomReads(as(role))) {
      const snapshot = await assertSucceeds(read());
      expect(snapshot.exists ?? !snapshot.empty).toBe(true);
    }
  }
);

test.each(OUTSIDERS)('%s reads nothing of the room', async (role) => {
  const db = as(role);
  for (const read of roomReads(db)) await assertFails(read());
  await assertFails(db.doc(`${roomPath}/players/${uids[role]}`).get());
});

describe.each([...PLAYERS, ...OUTSIDERS])('%s', (role) => {
  let db, uid;
  beforeAll(() => {
    db = as(role);
    uid = uids[role] ?? 'nobody';
  });

  test('cannot list rooms, or search them by code or by member', async () => {
    await assertFails(db.collection('rooms').get());
    await assertFails(
      db.collection('rooms').where('code', '==', table.code).get()
    );
    await assertFails(
      db.collection('rooms').where('playerIds', 'array-contains', uid).get()
    );
  });

  test.each(['rooms', 'players', 'transactions'])(
    'cannot query the %s group',
    async (group) => {
      await assertFails(db.collectionGroup(group).get());
      await assertFails(
        db.collectionGroup(group).where('roomId', '==', table.roomId).get()
      );
    }
  );

  test('cannot read codes, rate limits or unknown paths', async () => {
    for (const path of [
      documents.code,
      documents.limit,
      documents.unknown,
      documents.nested,
    ]) {
      expect((await database.doc(path).get()).exists).toBe(true);
      await assertFails(db.doc(path).get());
      await assertFails(db.collection(parentOf(path)).get());
    }
  });

  test('cannot create, update or delete in any collection', async () => {
    const claim = {
      hostId: uid,
      deviceUserId: uid,
      createdBy: uid,
      playerIds: [uid],
    };
    for (const path of Object.values(documents)) {
      await assertFails(db.collection(parentOf(path)).add(claim));
      await assertFails(db.doc(path).update(claim));
      await assertFails(db.doc(path).delete());
    }
  });
});

describe('the cheats', () => {
  test('raising your own balance', () =>
    assertFails(
      as('a player').doc(documents.player).update({ balance: 99_999 })
    ));

  test('setting isHost', () =>
    assertFails(as('a player').doc(documents.player).update({ isHost: true })));

  test('setting hostId', () =>
    assertFails(
      as('a player').doc(roomPath).update({ hostId: uids['a player'] })
    ));

  test('joining by a direct write', async () => {
    const db = as('a stranger');
    await assertFails(
      db
        .doc(`${roomPath}/players/stranger`)
        .set({ deviceUserId: 'stranger', name: 'Eve' })
    );
    await assertFails(db.doc(roomPath).update({ playerIds: ['stranger'] }));
  });

  test.each(PLAYERS)('editing history as %s', async (role) => {
    await assertFails(
      as(role).doc(documents.transaction).update({ amountEach: 1 })
    );
    await assertFails(as(role).doc(documents.transaction).delete());
  });
});
