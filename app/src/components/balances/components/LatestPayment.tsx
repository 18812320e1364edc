import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { paymentRoute, paymentWords } from '../../../locales/paymentWords';
import { useGame } from '../../../stores/roomStore';
import { AppText } from '../../ui';

export function LatestPayment(): ReactElement {
  const { t } = useTranslation();
  const latest = useGame(({ entries }) => entries[0]);
  const seats = useGame((game) => game.seats);
  if (!latest)
    return (
      <AppText size="small" color="muted" centered style={styles.empty}>
        {t('history.empty')}
      </AppText>
    );

  return (
    <View testID="latest-payment" accessible style={styles.line}>
      <AppText color="secondary" numberOfLines={1} style={styles.route}>
        {paymentRoute(latest, latest.createdBy, seats)}
      </AppText>
      <AppText weight="bold">{` ${paymentWords(latest, seats).amount}`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // As tall as the line that replaces it, so that no card moves.
  empty: { lineHeight: 22 },
  line: { flexDirection: 'row', justifyContent: 'center' },
  route: { flexShrink: 1 },
});
