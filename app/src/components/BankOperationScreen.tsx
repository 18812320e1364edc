import { BANK_KINDS } from '@board-game-money/ledger';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { editDraft, useDraftStore } from '../stores/draftStore';
import { KIND_COLORS, PaymentForm, RecentPayments } from './payment';
import { SegmentedControl } from './ui';

export function BankOperationScreen(): ReactElement {
  const { t } = useTranslation();
  const chosen = useDraftStore(({ kind }) => kind);
  return (
    <PaymentForm purse="bank">
      <SegmentedControl
        label={t('payment.direction')}
        values={BANK_KINDS}
        value={chosen}
        color={KIND_COLORS[chosen]}
        labelOf={(kind) => t(`payment.submit.${kind}`)}
        onChange={(kind) => editDraft(() => ({ kind }))}
      />
      <RecentPayments purse="bank" onPick={(draft) => editDraft(() => draft)} />
    </PaymentForm>
  );
}
