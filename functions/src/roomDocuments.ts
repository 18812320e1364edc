import {
  ROOM_IDLE_LIMIT_MS,
  type Player,
  type Room,
} from '@board-game-money/ledger';
import {
  Timestamp,
  type DocumentSnapshot,
  type WriteBatch,
} from 'firebase-admin/firestore';
import { playersOf } from './database';
import { refuse } from './refuse';

export type RoomSnapshot = DocumentSnapshot<Room>;

export function roomIn(snapshot: RoomSnapshot): Room {
  return snapshot.data() ?? refuse({ reason: 'roomUnknown' });
}

export function nextExpiry(): Timestamp {
  return Timestamp.fromMillis(Date.now() + ROOM_IDLE_LIMIT_MS);
}

export function endedNow(): Partial<Room> {
  return { status: 'ended', endedAt: Timestamp.now(), expiresAt: null };
}

/** Every change to a room goes through here, so any two of them conflict. */
export function updateRoom(
  batch: WriteBatch,
  snapshot: RoomSnapshot,
  changes: Partial<Room>
): void {
  batch.update(
    snapshot.ref,
    { expiresAt: nextExpiry(), ...changes },
    { lastUpdateTime: snapshot.updateTime }
  );
}

export function seatPlayer(
  batch: WriteBatch,
  room: Room,
  { id, name }: Pick<Player, 'id' | 'name'>
): void {
  batch.set(playersOf(room.id).doc(id), {
    id,
    roomId: room.id,
    deviceUserId: id,
    name,
    balance: 0,
    isHost: id === room.hostId,
    joinedAt: Timestamp.now(),
    removed: false,
  });
}
