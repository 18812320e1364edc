import { initialOf } from '@board-game-money/ledger';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Seat } from '../../stores/roomStore';
import { colors, paletteColor } from '../../theme';
import { AppText } from './AppText';

interface AvatarProps {
  /** Without a seat, it stands for the bank. */
  seat?: Seat;
  size?: number;
  ticked?: boolean;
}

function PlainAvatar({ seat, size = 22, ticked }: AvatarProps): ReactElement {
  const shape = {
    width: size,
    height: size,
    borderRadius: size / (seat ? 2 : 5),
    backgroundColor: seat ? paletteColor(seat.index) : colors.text,
  };
  const mark = seat ? initialOf(seat.name) : '$';
  return (
    <View style={[styles.avatar, shape]} aria-hidden>
      <AppText
        size={size > 24 ? 'small' : 'caption'}
        weight="bold"
        color="onColor"
        allowFontScaling={false}
      >
        {ticked ? '✓' : mark}
      </AppText>
    </View>
  );
}

export const Avatar = memo(PlainAvatar);

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
