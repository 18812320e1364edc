import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type ViewProps,
} from 'react-native';
import { opacity, sizes } from '../../theme';

export type TappableProps = Omit<PressableProps, 'style' | 'children'> &
  Pick<ViewProps, 'style' | 'children'>;

/** A target large enough for a thumb, which shows that it is pressed or disabled. */
export function Tappable({ style, ...props }: TappableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        styles.target,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    justifyContent: 'center',
  },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
