import { formatAmount } from '@board-game-money/ledger';
import type { ReactElement } from 'react';
import { AppText } from '../../ui';
import { useCountingValue } from '../hooks/useCountingValue';

interface BalanceFigureProps {
  balance: number;
  size: 'hero' | 'title' | 'large';
}

export function BalanceFigure({
  balance,
  size,
}: BalanceFigureProps): ReactElement {
  return (
    <AppText testID="balance" size={size} weight="bold" figure>
      {formatAmount(useCountingValue(balance))}
    </AppText>
  );
}
