import type { Refusal } from '@board-game-money/ledger';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { refusalText } from '../../locales';
import { colors, fonts, radius, sizes, space, textSizes } from '../../theme';
import { AppText } from './AppText';

export const INPUT_LOOK: TextInputProps = {
  autoComplete: 'off',
  autoCorrect: false,
  keyboardAppearance: 'dark',
  placeholderTextColor: colors.muted,
  selectionColor: colors.accent,
};

interface FieldProps extends TextInputProps {
  label: string;
  refusal?: Refusal;
}

export function Field({ label, refusal, ...props }: FieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <AppText size="small" weight="semibold" color="secondary" aria-hidden>
        {label}
      </AppText>
      <TextInput
        {...INPUT_LOOK}
        {...props}
        aria-label={label}
        style={[styles.input, refusal && styles.refused]}
      />
      {refusal && (
        <AppText role="alert" aria-live="polite" size="small" color="danger">
          {refusalText(refusal)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.snug },
  input: {
    minHeight: sizes.button,
    paddingHorizontal: space.roomy,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: textSizes.large.fontSize,
  },
  refused: { borderColor: colors.danger },
});
