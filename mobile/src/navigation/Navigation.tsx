import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplash } from 'expo-splash-screen';
import { useMemo, type ReactElement } from 'react';
import { lazyComponent } from '../components/ui/lazyComponent';
import { t } from '../locales';
import { useSession } from '../stores/session';
import { useTheme } from '../theme';
import { navigationRef } from './index';
import { linking } from './linking';
import { RootStack } from './RootStack';

const SignedInEffects = lazyComponent<object>(
  async () => (await import('../components/home/SignedInEffects')).SignedInEffects,
  () => null,
);

const documentTitle = {
  formatter: (options?: { title?: string }): string =>
    [...new Set([options?.title, t('common.appName')])].filter(Boolean).join(' · '),
};

export function Navigation(): ReactElement {
  const { colors, dark } = useTheme();
  const userId = useSession((session) => session.user?.id);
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
      {userId && <SignedInEffects key={userId} />}
    </NavigationContainer>
  );
}
