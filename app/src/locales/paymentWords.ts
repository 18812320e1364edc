import {
  formatAmount,
  type Movement,
  type Payment,
  type Player,
} from '@board-game-money/ledger';
import { t } from '.';

type Named = readonly Pick<Player, 'id' | 'name'>[];

/** In seat order. Nobody means the bank. */
function namesOf(ids: readonly (string | null)[], seats: Named): string {
  const names = seats
    .filter(({ id }) => ids.includes(id))
    .map(({ name }) => name);
  return names.length > 0 ? names.join(', ') : t('common.bank');
}

/** For one line, where more than two names would not fit. */
export function paymentWords(
  { playerIds, amountEach }: Payment,
  seats: Named
): { who: string; amount: string } {
  const count = playerIds.length;
  const amount = formatAmount(amountEach);
  return {
    who: count > 2 ? t('common.players', { count }) : namesOf(playerIds, seats),
    amount: count > 1 ? t('common.each', { amount }) : amount,
  };
}

export function paymentRoute(
  payment: Payment,
  authorId: string,
  seats: Named
): string {
  const { who } = paymentWords(payment, seats);
  const other = namesOf(payment.kind === 'transfer' ? [authorId] : [], seats);
  return t(
    'common.route',
    payment.kind === 'bankCollect'
      ? { from: who, to: other }
      : { from: other, to: who }
  );
}

export function movementRoute(
  { fromPlayerId, toPlayerIds }: Movement,
  seats: Named
): string {
  return t('common.route', {
    from: namesOf([fromPlayerId], seats),
    to: namesOf(toPlayerIds, seats),
  });
}
