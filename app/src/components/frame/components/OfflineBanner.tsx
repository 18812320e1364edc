import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../stores/roomStore';
import { Banner } from '../../ui';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  return isOffline && isFocused ? (
    <Banner urgent text={t('common.offline')} />
  ) : null;
}
