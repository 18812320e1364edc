import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, fonts, textSizes, type ColorName } from '../../theme';

export interface AppTextProps extends TextProps {
  size?: keyof typeof textSizes;
  weight?: keyof typeof fonts;
  color?: ColorName;
  centered?: boolean;
  /** A number: tabular, on one line, and shrunk on a phone before it would be cut. */
  figure?: boolean;
}

const FIGURE_PROPS: TextProps = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
};

export function AppText({
  size = 'body',
  weight = 'regular',
  color = 'text',
  centered,
  figure,
  style,
  ...props
}: AppTextProps): ReactElement {
  return (
    <Text
      {...(figure && FIGURE_PROPS)}
      {...props}
      style={[
        styles[size],
        styles[weight],
        { color: colors[color] },
        centered && styles.centered,
        figure && styles.figure,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...textSizes,
  regular: { fontFamily: fonts.regular },
  semibold: { fontFamily: fonts.semibold },
  bold: { fontFamily: fonts.bold },
  centered: { textAlign: 'center' },
  figure: { fontVariant: ['tabular-nums'] },
});
