import { useEffect, type ReactElement } from 'react';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { t } from '../../locales';
import { useAppNavigation } from '../../navigation';

/** In a browser's pop-up, hands the provider's answer to the window that opened it. */
export function ProviderReturnScreen(): ReactElement {
  const navigation = useAppNavigation();

  useEffect(() => {
    void import('../../services/providerPrompt').then(({ maybeCompleteAuthSession }) => {
      // Android opens this address too, but there Sign in has already received the answer.
      if (maybeCompleteAuthSession().type !== 'success') navigation.popTo('SignIn');
    });
  }, [navigation]);

  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon="key-outline"
        title={t('auth.social.returningTitle')}
        message={t('auth.social.returning')}
      />
    </Screen>
  );
}
