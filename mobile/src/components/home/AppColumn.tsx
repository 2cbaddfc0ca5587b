import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../locales';
import { applyAppearance } from '../../services/appearance';
import { usePreferences } from '../../stores/preferences';
import { useStyles, useTheme, type Theme } from '../../theme';

/** Fills a phone, and stands as a phone-width column in the middle of anything wider. */
export function AppColumn({ children }: { children: ReactNode }): ReactElement {
  const { dark, colors } = useTheme();
  const styles = useStyles(createStyles);
  const choice = usePreferences((preferences) => preferences.theme);
  const language = useLanguage();
  useEffect(() => applyAppearance({ choice, colors, language }), [choice, colors, language]);
  return (
    <View style={styles.surround}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      <View role="main" style={styles.column}>
        {children}
      </View>
    </View>
  );
}

const createStyles = ({ colors, shadow, size }: Theme) =>
  StyleSheet.create({
    surround: { flex: 1, alignItems: 'center', backgroundColor: colors.surround },
    column: {
      flex: 1,
      width: '100%',
      maxWidth: size.column,
      overflow: 'hidden',
      boxShadow: shadow.floating,
    },
  });
