import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme';
import { AppText } from './AppText';

interface SpinnerProps {
  label: string;
}

export function Spinner({ label }: SpinnerProps): ReactElement {
  return (
    <View style={styles.row}>
      <ActivityIndicator color={colors.accent} aria-label={label} />
      <AppText color="secondary" aria-hidden>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.normal,
    padding: space.roomy,
  },
});
