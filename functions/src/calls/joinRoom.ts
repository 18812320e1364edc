import {
  checkJoin,
  parseCode,
  parseName,
  type CallPayload,
  type CallResult,
} from '@board-game-money/ledger';
import { playersOf, rooms } from '../database';
import { checkRateLimit } from '../rateLimits';
import { accept, enforce, refuse } from '../refuse';
import { seatPlayer, updateRoom } from '../roomDocuments';
import { transact } from '../transaction';

export async function joinRoom(
  callerId: string,
  payload: CallPayload<'joinRoom'>
): Promise<CallResult<'joinRoom'>> {
  const code = accept(parseCode(payload.code));
  const name = accept(parseName(payload.name));

  const roomId = await transact<string | null>(async () => {
    const [found] = (await rooms.where('code', '==', code).limit(1).get()).docs;
    if (found?.data().playerIds.includes(callerId)) return { result: found.id };

    // Checked for known codes too, or the answer would still tell a guesser which exist.
    const countGuess = await checkRateLimit(callerId, 'unknownCodes');
    if (!found) return { result: null, write: countGuess };

    const room = found.data();
    // The seats of the room as it was read: a newer one may be this caller's own repeat.
    const seated = await playersOf(room.id)
      .where('id', 'in', room.playerIds)
      .get();
    enforce(
      checkJoin(
        room,
        seated.docs.map((seat) => seat.data()),
        name
      )
    );
    return {
      result: room.id,
      write: (batch) => {
        updateRoom(batch, found, { playerIds: [...room.playerIds, callerId] });
        seatPlayer(batch, room, { id: callerId, name });
      },
    };
  });

  return roomId === null
    ? refuse({ reason: 'codeUnknown' })
    : { roomId, playerId: callerId };
}
