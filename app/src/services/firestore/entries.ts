import type { Entry } from '@board-game-money/ledger';
import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type CollectionReference,
  type Query,
} from 'firebase/firestore';
import { database } from './database';

/** A screenful. Older entries are read only when History scrolls to them. */
const NEWEST_PAGE_SIZE = 20;
const OLDER_PAGE_SIZE = 50;

function entriesOf(roomId: string): CollectionReference {
  return collection(database, 'rooms', roomId, 'transactions');
}

export function newestEntries(roomId: string, count = NEWEST_PAGE_SIZE): Query {
  return query(entriesOf(roomId), orderBy('seq', 'desc'), limit(count));
}

export interface OlderPage {
  entries: Entry[];
  isLast: boolean;
}

export async function loadOlderEntries(
  roomId: string,
  beforeSeq: number,
  involving: string | null
): Promise<OlderPage> {
  // This filter needs the index in firestore.indexes.json.
  const filters = involving
    ? [where('involvedIds', 'array-contains', involving)]
    : [];
  const page = await getDocsFromServer(
    query(
      newestEntries(roomId, OLDER_PAGE_SIZE),
      ...filters,
      startAfter(beforeSeq)
    )
  );
  return {
    entries: page.docs.map((entry) => entry.data() as Entry),
    isLast: page.size < OLDER_PAGE_SIZE,
  };
}

export async function entryExists(
  roomId: string,
  id: string
): Promise<boolean> {
  return (await getDocFromServer(doc(entriesOf(roomId), id))).exists();
}
