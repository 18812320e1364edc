import type { WriteBatch } from 'firebase-admin/firestore';
import { collectionAt } from './database';
import { refuse } from './refuse';

const MINUTE_MS = 60_000;

const LIMITS = {
  unknownCodes: {
    most: 30,
    windowMs: 10 * MINUTE_MS,
    reason: 'tooManyGuesses',
  },
  newRooms: { most: 30, windowMs: 60 * MINUTE_MS, reason: 'tooManyRooms' },
} as const;

const counters = collectionAt<{ times: number[] }>('rateLimits');

/** Refuses a caller at the limit. Otherwise returns the write that counts one use. */
export async function checkRateLimit(
  callerId: string,
  limit: keyof typeof LIMITS
): Promise<(batch: WriteBatch) => void> {
  const { most, windowMs, reason } = LIMITS[limit];
  const counter = await counters.doc(`${callerId}.${limit}`).get();
  const now = Date.now();
  const recent =
    counter.data()?.times.filter((time) => time > now - windowMs) ?? [];
  if (recent.length >= most) refuse({ reason });

  const times = [...recent, now];
  return (batch) =>
    counter.exists
      ? batch.update(
          counter.ref,
          { times },
          { lastUpdateTime: counter.updateTime }
        )
      : batch.create(counter.ref, { times });
}
