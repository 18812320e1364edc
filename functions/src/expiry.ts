import { Timestamp } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import { database, rooms } from './database';
import { endedNow, updateRoom, type RoomSnapshot } from './roomDocuments';
import { isConflict } from './transaction';

const PAGE_SIZE = 200;

async function expire(room: RoomSnapshot): Promise<void> {
  const batch = database.batch();
  updateRoom(batch, room, { ...endedNow(), expired: true });
  try {
    await batch.commit();
  } catch (error) {
    // A conflict is fresh activity. Any other failure waits for the next sweep.
    if (!isConflict(error)) logError(`Room ${room.id} did not expire`, error);
  }
}

export async function expireIdleRooms(): Promise<void> {
  const overdue = rooms
    .where('expiresAt', '<=', Timestamp.now())
    .orderBy('expiresAt')
    .limit(PAGE_SIZE);
  let page = await overdue.get();
  while (!page.empty) {
    await Promise.all(page.docs.map(expire));
    page = await overdue.startAfter(page.docs.at(-1)).get();
  }
}
