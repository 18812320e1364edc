import fc from 'fast-check';
import {
  changedAccounts,
  checkPayment,
  MAX_AMOUNT,
  mostPayableEach,
  movementsOf,
  rankPlayers,
  refusalMessage,
} from '../src';

const IDS = ['a', 'b', 'c'];
const room = { hostId: 'a', status: 'active', playerIds: IDS, lastSeq: 0 };
const accountsOf = (balances) =>
  IDS.map((id, seat) => ({
    id,
    name: id.toUpperCase(),
    balance: balances[seat],
  }));

test('a payment to several debits the total and credits each', () => {
  const movements = movementsOf(
    { kind: 'transfer', playerIds: ['b', 'c'], amountEach: 200 },
    'a'
  );
  expect(
    changedAccounts(accountsOf([15_000, 15_000, 15_000]), movements)
  ).toEqual(accountsOf([14_600, 15_200, 15_200]));
});

test('"All I have" can be paid, and one more cannot', () => {
  const balance = fc.integer({ min: 2, max: MAX_AMOUNT - 1 });
  fc.assert(
    fc.property(
      fc.tuple(balance, balance, balance),
      fc.subarray(['b', 'c']),
      (balances, playerIds) => {
        const accounts = accountsOf(balances);
        const most = mostPayableEach(
          balances[0],
          accounts.filter(({ id }) => playerIds.includes(id))
        );
        const check = (amountEach) =>
          checkPayment(room, accounts, 'a', {
            kind: 'transfer',
            playerIds,
            amountEach,
          });
        expect(check(most)).toBeNull();
        expect(check(most + 1)).not.toBeNull();
      }
    ),
    { seed: 300, numRuns: 500 }
  );
});

test('ties share a rank, and the next rank is skipped', () => {
  expect(
    rankPlayers(accountsOf([16_000, 14_000, 16_000]), 15_000)
  ).toMatchObject([
    { id: 'a', rank: 1, netChange: 1_000 },
    { id: 'c', rank: 1, netChange: 1_000 },
    { id: 'b', rank: 3, netChange: -1_000 },
  ]);
});

test('a name in a refusal stays text', () => {
  expect(
    refusalMessage({ reason: 'playersShort', names: ['$&', '{{names}}'] })
  ).toBe('Short of money: $&, {{names}}');
});
