import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDraftStore } from '../../../stores/draftStore';
import { sizes, space } from '../../../theme';

const DOUBLE_TAP_MS = 500;

/** Lies where the payment's button was, so that the second half of a double tap hits nothing. */
export function TapShield(): ReactElement | null {
  const [isUp, setUp] = useState(false);

  useEffect(
    () => useDraftStore.subscribe(({ stage }) => setUp(stage === 'paid')),
    []
  );
  useEffect(() => {
    if (!isUp) return undefined;
    const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isUp]);

  return isUp ? (
    <View style={styles.shield} onStartShouldSetResponder={() => true} />
  ) : null;
}

const styles = StyleSheet.create({
  shield: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: sizes.button + space.gutter,
    backgroundColor: 'transparent',
  },
});
