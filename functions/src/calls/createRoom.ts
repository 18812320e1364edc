import { randomInt } from 'node:crypto';
import {
  checkBalance,
  generateCode,
  parseName,
  ROOM_FORMAT_VERSION,
  type CallPayload,
  type CallResult,
  type Room,
} from '@board-game-money/ledger';
import { Timestamp } from 'firebase-admin/firestore';
import { collectionAt, rooms } from '../database';
import { checkRateLimit } from '../rateLimits';
import { accept, enforce } from '../refuse';
import { nextExpiry, seatPlayer } from '../roomDocuments';
import { transact } from '../transaction';

const takenCodes = collectionAt<{ roomId: string }>('roomCodes');

export function createRoom(
  callerId: string,
  { name: typedName, mode, startingMoney }: CallPayload<'createRoom'>
): Promise<CallResult<'createRoom'>> {
  const name = accept(parseName(typedName));
  enforce(checkBalance(startingMoney));

  return transact(async () => {
    const countRoom = await checkRateLimit(callerId, 'newRooms');
    const room: Room = {
      id: rooms.doc().id,
      formatVersion: ROOM_FORMAT_VERSION,
      code: generateCode(randomInt),
      hostId: callerId,
      mode,
      startingMoney,
      status: 'lobby',
      playerIds: [callerId],
      lastSeq: 0,
      expired: false,
      createdAt: Timestamp.now(),
      startedAt: null,
      endedAt: null,
      expiresAt: nextExpiry(),
    };
    return {
      result: { roomId: room.id, code: room.code, playerId: callerId },
      write: (batch) => {
        // A code in use fails the commit, and the next attempt draws another.
        batch.create(takenCodes.doc(room.code), { roomId: room.id });
        batch.create(rooms.doc(room.id), room);
        seatPlayer(batch, room, { id: callerId, name });
        countRoom(batch);
      },
    };
  });
}
