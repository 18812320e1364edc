import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Seat } from '../../../stores/roomStore';
import { space } from '../../../theme';
import { AppText, Avatar, Chip } from '../../ui';

interface PartyChipProps {
  label: string;
  /** Without a seat, it is the bank. */
  seat?: Seat;
  narrow: boolean;
  checked: boolean;
  onPress: () => void;
}

export function PartyChip({
  label,
  seat,
  narrow,
  checked,
  onPress,
}: PartyChipProps): ReactElement {
  const isTight = narrow && label.length > 7;
  const size = narrow ? 'small' : 'body';
  return (
    <Chip
      aria-label={label}
      checked={checked}
      onPress={onPress}
      style={[styles.chip, isTight && styles.tight]}
    >
      <Avatar seat={seat} ticked={checked} size={narrow ? 18 : 30} />
      <AppText
        size={isTight ? 'caption' : size}
        weight={isTight ? 'regular' : 'semibold'}
        numberOfLines={2}
        style={styles.name}
      >
        {label}
      </AppText>
    </Chip>
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: 'row', alignItems: 'center', gap: space.snug },
  tight: { gap: 2, paddingHorizontal: 2 },
  name: { flexShrink: 1 },
});
