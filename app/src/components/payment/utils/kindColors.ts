import type { PaymentKind } from '@board-game-money/ledger';
import type { ColorName } from '../../../theme';

/** Orange is kept for the user's own money. */
export const KIND_COLORS: Record<PaymentKind, ColorName> = {
  transfer: 'moneyOut',
  bankPay: 'moneyIn',
  bankCollect: 'accent',
};
