import {
  REFUSAL_CODES,
  refusalMessage,
  type Parsed,
  type Refusal,
} from '@board-game-money/ledger';
import { HttpsError } from 'firebase-functions/https';

export function refuse(refusal: Refusal): never {
  throw new HttpsError(
    REFUSAL_CODES[refusal.reason],
    refusalMessage(refusal),
    refusal
  );
}

export function enforce(refusal: Refusal | null): void {
  if (refusal) refuse(refusal);
}

export function accept<Value>(parsed: Parsed<Value>): Value {
  return parsed.refusal ? refuse(parsed.refusal) : parsed.value;
}
