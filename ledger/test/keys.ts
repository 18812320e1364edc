import { EMPTY_CALCULATION, pressKey } from '../src';

const NAMES = {
  '+': 'add',
  '-': 'subtract',
  '*': 'multiply',
  '/': 'divide',
  '=': 'equals',
  'C': 'clear',
  '<': 'backspace',
  'k': '000',
};

/** One character to a key: `<` is backspace, and `k` is 000. */
export const keysOf = (typed) => [...typed].map((key) => NAMES[key] ?? key);

export const press = (typed, from = EMPTY_CALCULATION) =>
  keysOf(typed).reduce(pressKey, from);
