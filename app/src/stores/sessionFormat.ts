import { PAYMENT_KINDS } from '@board-game-money/ledger';
import * as z from 'zod/mini';

/** A released format must always open: raise this only together with a migration. */
export const SESSION_FORMAT_VERSION = 1;

const id = z.string().check(z.regex(/^[\w-]+$/));
const payment = z.object({
  kind: z.enum(PAYMENT_KINDS),
  playerIds: z.array(id),
  amountEach: z.int(),
});
const request = z.extend(payment, { requestId: id });

/** What the device remembers of its current room. */
const gameMemory = z.object({
  code: z.string(),
  /** Sent, and not yet known to be paid. Sending one again reuses its id. */
  openRequests: z.array(request),
  /** The open request to show as unconfirmed: the last one sent. */
  lastRequestId: z.nullable(id),
  /** The device's own distinct payments, newest first. */
  recentPayments: z.array(payment),
  /** How far the user has been told of the game. */
  seen: z.nullable(z.object({ seq: z.int(), balance: z.int() })),
});

export const sessionSchema = z.object({
  deviceUserId: z.nullable(id),
  currentRoomId: z.nullable(id),
  lastName: z.string(),
  padView: z.enum(['notes', 'keypad']),
  game: gameMemory,
  /** By room id: games left with an open request, which must keep its id on return. */
  leftGames: z.record(id, gameMemory),
});

export type LocalSession = z.infer<typeof sessionSchema>;
export type GameMemory = z.infer<typeof gameMemory>;
export type PaymentRequest = z.infer<typeof request>;
