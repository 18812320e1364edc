import { randomUUID } from 'node:crypto';
import {
  changedAccounts,
  checkPayment,
  entryId,
  involvedIn,
  isSamePayment,
  movementsOf,
  type CallPayload,
  type CallResult,
  type Entry,
  type Payment,
  type Player,
} from '@board-game-money/ledger';
import { Timestamp, type DocumentSnapshot } from 'firebase-admin/firestore';
import { database, entriesOf, playersOf, rooms } from '../database';
import { enforce, refuse } from '../refuse';
import { roomIn, updateRoom, type RoomSnapshot } from '../roomDocuments';
import { transact } from '../transaction';

type Receipt = CallResult<'transfer' | 'bankOperation'>;
type Reads = [
  RoomSnapshot,
  DocumentSnapshot<Entry>,
  ...DocumentSnapshot<Player>[],
];

function pay(
  callerId: string,
  roomId: string,
  payment: Payment,
  requestId: string = randomUUID()
): Promise<Receipt> {
  const entries = entriesOf(roomId);
  const players = playersOf(roomId);
  const partyIds = [...new Set([callerId, ...payment.playerIds])];

  return transact(async () => {
    const [roomSnapshot, earlierSnapshot, ...parties] = (await database.getAll(
      rooms.doc(roomId),
      entries.doc(entryId(callerId, requestId)),
      ...partyIds.map((id) => players.doc(id))
    )) as Reads;
    const room = roomIn(roomSnapshot);

    const earlier = earlierSnapshot.data();
    if (earlier) {
      if (!isSamePayment(earlier, payment)) refuse({ reason: 'requestReused' });
      return { result: { seq: earlier.seq } };
    }

    const accounts = parties.flatMap((party) => party.data() ?? []);
    enforce(checkPayment(room, accounts, callerId, payment));

    const movements = movementsOf(payment, callerId);
    const seq = room.lastSeq + 1;
    return {
      result: { seq },
      write: (batch) => {
        updateRoom(batch, roomSnapshot, {
          lastSeq: room.lastSeq + movements.length,
        });
        for (const { id, balance } of changedAccounts(accounts, movements)) {
          const lastUpdateTime = parties[partyIds.indexOf(id)]?.updateTime;
          batch.update(players.doc(id), { balance }, { lastUpdateTime });
        }
        movements.forEach((movement, part) => {
          const id = entryId(callerId, requestId, part);
          batch.create(entries.doc(id), {
            ...payment,
            ...movement,
            id,
            roomId,
            seq: seq + part,
            involvedIds: involvedIn(movement),
            requestId,
            createdBy: callerId,
            createdAt: Timestamp.now(),
          });
        });
      },
    };
  });
}

export function transfer(
  callerId: string,
  { roomId, toPlayerIds, amountEach, requestId }: CallPayload<'transfer'>
): Promise<Receipt> {
  return pay(
    callerId,
    roomId,
    { kind: 'transfer', playerIds: toPlayerIds, amountEach },
    requestId
  );
}

export function bankOperation(
  callerId: string,
  { roomId, kind, playerIds, amount, requestId }: CallPayload<'bankOperation'>
): Promise<Receipt> {
  return pay(
    callerId,
    roomId,
    { kind, playerIds, amountEach: amount },
    requestId
  );
}
