import { keysOf } from '../../scripts/lib/keyNotation';
import { EMPTY_CALCULATION, pressKey } from '../src';

export { keysOf };
export const press = (typed, from = EMPTY_CALCULATION) =>
  keysOf(typed).reduce(pressKey, from);
