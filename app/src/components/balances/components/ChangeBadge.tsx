import { formatChange } from '@board-game-money/ledger';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { changeColor, colors, radius, space } from '../../../theme';
import { AppText } from '../../ui';
import { useRecentChange } from '../hooks/useRecentChange';

interface ChangeBadgeProps {
  balance: number;
  hero?: boolean;
}

export function ChangeBadge({
  balance,
  hero,
}: ChangeBadgeProps): ReactElement | null {
  const change = useRecentChange(balance);
  if (change === 0) return null;
  const fill = { backgroundColor: colors[changeColor(change)] };
  return (
    <AppText
      testID="change"
      size={hero ? 'large' : 'small'}
      weight="bold"
      color="onColor"
      figure
      style={[styles.badge, hero && styles.hero, fill]}
    >
      {formatChange(change)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -space.roomy,
    right: space.tight,
    paddingHorizontal: space.snug,
    borderRadius: radius.row,
  },
  hero: { top: -space.tight, right: space.roomy },
});
