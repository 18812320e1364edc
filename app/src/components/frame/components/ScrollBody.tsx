import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../../theme';

interface ScrollBodyProps extends PropsWithChildren {
  gap?: number;
}

/** Fills the screen, and scrolls when large text or a keyboard leaves too little of it. */
export function ScrollBody({
  gap = space.normal,
  children,
}: ScrollBodyProps): ReactElement {
  return (
    <ScrollView
      testID="body"
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { gap, paddingVertical: gap }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.gutter },
});
