import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';
import { AppText } from './AppText';
import { Tappable, type TappableProps } from './Tappable';

interface ChipProps extends TappableProps {
  /** Plain text, in place of children. */
  label?: string;
  /** Given, it makes the chip a checkbox. */
  checked?: boolean;
}

export function Chip({
  label,
  checked,
  style,
  children,
  ...props
}: ChipProps): ReactElement {
  return (
    <Tappable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      {...props}
      style={[styles.chip, checked && styles.checked, style]}
    >
      {children ?? (
        <AppText size="small" weight="semibold" centered>
          {label}
        </AppText>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    paddingHorizontal: space.tight,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.selected },
});
