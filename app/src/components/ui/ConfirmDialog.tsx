import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { colors, sizes, space, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Row } from './Grid';

interface ConfirmDialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  color?: ColorName;
  testID?: string;
  onConfirm: () => void;
  /** Called on either answer. */
  onClose: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  color = 'accent',
  testID = 'confirm',
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const confirm = (): void => {
    onClose();
    onConfirm();
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      aria-label={title}
    >
      <ScrollView
        style={styles.scrim}
        contentContainerStyle={styles.center}
        keyboardShouldPersistTaps="handled"
      >
        <Card hero style={styles.dialog}>
          <AppText role="heading" size="large" weight="semibold" centered>
            {title}
          </AppText>
          {message && (
            <AppText color="secondary" centered>
              {message}
            </AppText>
          )}
          <Row>
            <Button compact label={t('common.cancel')} onPress={onClose} />
            <Button
              compact
              label={confirmLabel}
              color={color}
              onPress={confirm}
              testID={testID}
            />
          </Row>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  center: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.gutter,
  },
  dialog: {
    width: '100%',
    maxWidth: sizes.column - 2 * space.gutter,
    padding: space.gutter,
    gap: space.wide,
  },
});
