import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';
import { AppText } from './AppText';

interface BannerProps {
  text: string;
  /** A red strip from edge to edge, in place of a quiet note. */
  urgent?: boolean;
}

export function Banner({ text, urgent }: BannerProps): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <AppText
      role="alert"
      size="small"
      weight={urgent ? 'semibold' : 'regular'}
      color={urgent ? 'onColor' : 'text'}
      centered
      style={urgent ? styles.urgent : styles.note}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  urgent: { padding: space.tight, backgroundColor: colors.danger },
  note: {
    padding: space.roomy,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.moneyOut,
    backgroundColor: colors.card,
  },
});
