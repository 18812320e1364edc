import type { Entry, Player, Room } from '@board-game-money/ledger';
import { initializeApp } from 'firebase-admin/app';
import {
  getFirestore,
  type CollectionReference,
  type DocumentData,
} from 'firebase-admin/firestore';

export const database = getFirestore(initializeApp());

type Collection<Data extends DocumentData> = CollectionReference<Data, Data>;

export function collectionAt<Data extends DocumentData>(
  path: string
): Collection<Data> {
  return database.collection(path) as Collection<Data>;
}

export const rooms = collectionAt<Room>('rooms');

export function playersOf(roomId: string): Collection<Player> {
  return collectionAt(`rooms/${roomId}/players`);
}

export function entriesOf(roomId: string): Collection<Entry> {
  return collectionAt(`rooms/${roomId}/transactions`);
}
