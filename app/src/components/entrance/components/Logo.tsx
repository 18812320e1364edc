import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../../theme';

/** The two banknotes of the app's icon. */
export function Logo(): ReactElement {
  return (
    <View style={styles.logo}>
      <View style={[styles.note, styles.behind]} />
      <View style={styles.note}>
        <View style={styles.dot} />
        <View style={[styles.dot, styles.seal]} />
        <View style={styles.dot} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { paddingTop: 36 },
  note: {
    width: 116,
    height: 66,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    borderRadius: radius.button,
    backgroundColor: colors.accent,
  },
  behind: {
    position: 'absolute',
    top: 10,
    left: -6,
    backgroundColor: colors.moneyIn,
    transform: [{ rotate: '-12deg' }],
  },
  dot: {
    width: 10,
    height: 10,
    borderRadius: 18,
    backgroundColor: colors.selected,
  },
  seal: { width: 36, height: 36 },
});
