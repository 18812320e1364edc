import {
  BANK_KINDS,
  GAME_MODES,
  MAX_PLAYERS,
  type CallName,
  type CallPayload,
} from '@board-game-money/ledger';
import * as z from 'zod';

// No slash or dot, and no leading __, which Firestore keeps for itself.
const id = z.string().regex(/^(?!__)[\w-]{1,128}$/);
const playerIds = z.array(id).max(MAX_PLAYERS);
const inRoom = z.object({ roomId: id });
// Firebase's client sends an undefined field as null.
const paying = inRoom.extend({
  requestId: id.nullish().transform((value) => value ?? undefined),
});

/** Shapes only: ledger/ judges the values. Unknown fields are dropped. */
export const PAYLOADS: { [Name in CallName]: z.ZodType<CallPayload<Name>> } = {
  createRoom: z.object({
    name: z.string(),
    mode: z.enum(GAME_MODES),
    startingMoney: z.number(),
  }),
  joinRoom: z.object({ code: z.string(), name: z.string() }),
  removePlayer: inRoom.extend({ playerId: id }),
  startGame: inRoom,
  endGame: inRoom,
  transfer: paying.extend({ toPlayerIds: playerIds, amountEach: z.number() }),
  bankOperation: paying.extend({
    kind: z.enum(BANK_KINDS),
    playerIds,
    amount: z.number(),
  }),
};
