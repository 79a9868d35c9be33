import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/ui';
import { darkColors } from '@/utils/theme';

/** The same as the splash image's width in app.json. */
const LOGO_SIZE = 144;

/** Lies under the native splash screen, and matches it, while fonts and stored data load. */
export function LaunchScreen() {
  return (
    <View accessible aria-label="Sectorline is starting" style={styles.screen}>
      <Logo size={LOGO_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: darkColors.screenBackground,
  },
});
