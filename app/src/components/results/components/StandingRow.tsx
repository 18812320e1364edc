import {
  formatAmount,
  formatChange,
  type Standing,
} from '@board-game-money/ledger';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGame } from '../../../stores/roomStore';
import { changeColor, space } from '../../../theme';
import { AppText, Avatar, Card } from '../../ui';

interface StandingRowProps {
  standing: Standing;
}

export function StandingRow({
  standing: { id, name, rank, balance, netChange },
}: StandingRowProps): ReactElement {
  const { t } = useTranslation();
  const seat = useGame(({ seats }) => seats.find((other) => other.id === id));
  const tags = [
    rank === 1 && t('results.winner'),
    seat?.isMe && t('common.you'),
  ].filter(Boolean);

  return (
    <Card
      testID={`standing-${name}`}
      accessible
      highlighted={seat?.isMe}
      style={styles.row}
    >
      <AppText
        testID="rank"
        size="title"
        weight="bold"
        color={rank === 1 ? 'accent' : 'muted'}
        figure
      >
        {rank}
      </AppText>
      <Avatar seat={seat} size={30} />
      <View style={styles.who}>
        <AppText size="small" weight="semibold">
          {name}
        </AppText>
        {tags.length > 0 && (
          <AppText size="caption" color="accent">
            {tags.join(' · ')}
          </AppText>
        )}
      </View>
      <View style={styles.figures}>
        <AppText testID="balance" weight="bold" figure>
          {formatAmount(balance)}
        </AppText>
        <AppText
          testID="net-change"
          size="small"
          color={changeColor(netChange)}
          figure
        >
          {formatChange(netChange)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.normal,
    paddingVertical: space.snug,
    paddingHorizontal: space.roomy,
  },
  who: { flex: 1 },
  figures: { alignItems: 'flex-end', maxWidth: '45%' },
});
