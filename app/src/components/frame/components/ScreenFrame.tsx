import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, space } from '../../../theme';
import { Header, type HeaderProps } from './Header';
import { OfflineBanner } from './OfflineBanner';

interface ScreenFrameProps extends HeaderProps, PropsWithChildren {
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
}

export function ScreenFrame({
  footer,
  children,
  ...header
}: ScreenFrameProps): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.page,
        { paddingBottom: bottom, paddingLeft: left, paddingRight: right },
      ]}
    >
      {/* Android too: an edge-to-edge window is not resized for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        <View
          style={[
            { paddingTop: top },
            header.title !== undefined && styles.bar,
          ]}
        >
          <Header {...header} />
        </View>
        <OfflineBanner />
        {children}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: sizes.column },
  bar: { backgroundColor: colors.card },
  footer: {
    gap: space.tight,
    paddingHorizontal: space.gutter,
    paddingBottom: space.normal,
  },
});
