import {
  checkEnd,
  checkRemoval,
  checkStart,
  type CallPayload,
  type Done,
  type Player,
  type Room,
} from '@board-game-money/ledger';
import { Timestamp } from 'firebase-admin/firestore';
import { playersOf, rooms } from '../database';
import { enforce } from '../refuse';
import { endedNow, roomIn, updateRoom } from '../roomDocuments';
import { transact } from '../transaction';

interface Changes {
  room: Partial<Room>;
  players?: [playerId: string, changes: Partial<Player>][];
}

/** `decide` returns null when the room is already as asked. */
function changeRoom(
  roomId: string,
  decide: (room: Room) => Changes | null
): Promise<Done> {
  return transact(async () => {
    const snapshot = await rooms.doc(roomId).get();
    const changes = decide(roomIn(snapshot));
    if (!changes) return { result: {} };
    return {
      result: {},
      write: (batch) => {
        updateRoom(batch, snapshot, changes.room);
        for (const [playerId, fields] of changes.players ?? []) {
          batch.update(playersOf(roomId).doc(playerId), fields);
        }
      },
    };
  });
}

export function removePlayer(
  callerId: string,
  { roomId, playerId }: CallPayload<'removePlayer'>
): Promise<Done> {
  return changeRoom(roomId, (room) => {
    enforce(checkRemoval(room, callerId, playerId));
    return {
      room: { playerIds: room.playerIds.filter((id) => id !== playerId) },
      players: [[playerId, { removed: true }]],
    };
  });
}

export function startGame(
  callerId: string,
  { roomId }: CallPayload<'startGame'>
): Promise<Done> {
  return changeRoom(roomId, (room) => {
    enforce(checkStart(room, callerId));
    if (room.status === 'active') return null;
    return {
      room: { status: 'active', startedAt: Timestamp.now() },
      players: room.playerIds.map((id) => [
        id,
        { balance: room.startingMoney },
      ]),
    };
  });
}

export function endGame(
  callerId: string,
  { roomId }: CallPayload<'endGame'>
): Promise<Done> {
  return changeRoom(roomId, (room) => {
    enforce(checkEnd(room, callerId));
    return room.status === 'ended' ? null : { room: endedNow() };
  });
}
