import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplash } from 'expo-splash-screen';
import { useMemo, type ReactElement } from 'react';
import { t } from '../locales';
import { useTheme } from '../theme';
import { navigationRef } from './index';
import { linking } from './linking';
import { RootStack } from './RootStack';

const documentTitle = {
  formatter: (options?: { title?: string }): string =>
    [...new Set([options?.title, t('common.appName')])].filter(Boolean).join(' · '),
};

export function Navigation(): ReactElement {
  const { colors, dark } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colors.backdrop[1] },
    }),
    [colors, dark],
  );
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      documentTitle={documentTitle}
      onReady={hideSplash}
    >
      <RootStack />
    </NavigationContainer>
  );
}
