import { setTimeout as sleep } from 'node:timers/promises';
import { GrpcStatus, type WriteBatch } from 'firebase-admin/firestore';
import { database } from './database';
import { refuse } from './refuse';

/** Inside the app's 15-second time-out, so that the caller hears the refusal. */
const GIVE_UP_AFTER_MS = 13_000;
const PAUSE_STEP_MS = 15;
const LONGEST_PAUSE_MS = 150;

const CONFLICTS: unknown[] = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.ABORTED,
];

export function isConflict(error: unknown): boolean {
  return CONFLICTS.includes((error as { code?: unknown }).code);
}

export interface Decision<Result> {
  result: Result;
  /** Absent when nothing changes. Updates carry the version read as a precondition. */
  write?: (batch: WriteBatch) => void;
}

/**
 * An optimistic transaction: read without locks, commit atomically, and decide
 * again if someone else got there first. Under `runTransaction`, a table that
 * pays all at once waits seconds on locks.
 */
export async function transact<Result>(
  decide: () => Promise<Decision<Result>>
): Promise<Result> {
  const deadline = Date.now() + GIVE_UP_AFTER_MS;
  for (let attempt = 1; Date.now() < deadline; attempt += 1) {
    const { result, write } = await decide();
    if (!write) return result;

    const batch = database.batch();
    write(batch);
    try {
      await batch.commit();
      return result;
    } catch (error) {
      if (!isConflict(error)) throw error;
    }
    await sleep(
      Math.random() * Math.min(attempt * PAUSE_STEP_MS, LONGEST_PAUSE_MS)
    );
  }
  return refuse({ reason: 'roomBusy' });
}
