import type { ReactElement } from 'react';
import { PaymentForm } from './payment';

export function TransferScreen(): ReactElement {
  return <PaymentForm purse="own" />;
}
