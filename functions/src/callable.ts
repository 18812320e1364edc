import type {
  CallName,
  CallPayload,
  CallResult,
} from '@board-game-money/ledger';
import {
  onCall,
  type HttpsFunction,
  type Request,
} from 'firebase-functions/https';
import { PAYLOADS } from './payloads';
import { refuse } from './refuse';

const MAX_INSTANCES = 10;
const MAX_BODY_BYTES = 4_096;

/** Firebase's decoder runs first, and answers `internal` to deep nesting or an odd `@type`. */
function isSafeToDecode({ rawBody, body }: Request): boolean {
  return (
    rawBody.length <= MAX_BODY_BYTES &&
    !JSON.stringify(body).includes('"@type":')
  );
}

export function defineCall<Name extends CallName>(
  name: Name,
  handle: (
    callerId: string,
    payload: CallPayload<Name>
  ) => Promise<CallResult<Name>>
): HttpsFunction {
  const callable = onCall({ maxInstances: MAX_INSTANCES }, ({ auth, data }) => {
    if (!auth) refuse({ reason: 'signedOut' });
    const payload = PAYLOADS[name].safeParse(data);
    if (!payload.success) {
      const fields = payload.error.issues.map(({ path }) =>
        String(path[0] ?? 'payload')
      );
      refuse({ reason: 'badRequest', names: [...new Set(fields)] });
    }
    return handle(auth.uid, payload.data);
  });

  return Object.assign((...[request, response]: Parameters<HttpsFunction>) => {
    if (request.body?.data && !isSafeToDecode(request))
      request.body = { data: null };
    // Spares a browser the extra round trip of a preflight before every payment.
    response.set('Access-Control-Max-Age', '7200');
    return callable(request, response);
  }, callable);
}
