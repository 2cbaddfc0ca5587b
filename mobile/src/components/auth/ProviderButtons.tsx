import type { Provider } from '@evenhouse/core/contracts/socialSignIn';
import { useEffect, useState, type ReactElement } from 'react';
import { finishSocialSignIn, useProviders, type SentCode } from '../../api/authApi';
import { t } from '../../locales';
import { errorMessage } from '../../services/errorMessage';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { Notice } from '../ui/Notice';

const LOGOS: Record<string, IconName> = { google: 'logo-google', apple: 'logo-apple' };

interface ProviderButtonsProps {
  /** The server wants the address proven before it accepts this provider for it. */
  onCodeSent: (sent: SentCode) => void;
}

function ProviderButton({
  provider,
  onCodeSent,
}: ProviderButtonsProps & { provider: Provider }): ReactElement {
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string>();

  // Fetched ahead, since a browser blocks a pop-up that opens long after the tap.
  useEffect(() => void import('../../services/providerPrompt').catch(() => {}), []);

  const signIn = async (): Promise<void> => {
    const { promptProvider } = await import('../../services/providerPrompt');
    const grant = await promptProvider(provider.id).catch(() => 'blocked' as const);
    if (grant === 'cancelled') return;
    if (grant === 'blocked') return setError(t('auth.social.blocked'));
    if (grant === 'failed')
      return setError(t('errors.social_unavailable', { provider: provider.name }));
    const sent = await finishSocialSignIn(grant);
    if (sent) onCodeSent(sent);
  };

  const press = async (): Promise<void> => {
    setError(undefined);
    setBusy(true);
    await signIn().catch((failure: unknown) => setError(errorMessage(failure)));
    setBusy(false);
  };

  return (
    <>
      <Button
        variant="frosted"
        tone="neutral"
        icon={LOGOS[provider.id] ?? 'key-outline'}
        label={t('auth.social.continueWith', { provider: provider.name })}
        loading={busy}
        onPress={press}
      />
      <Notice message={error} />
    </>
  );
}

/** One button for each provider that the server is set up for. */
export function ProviderButtons(props: ProviderButtonsProps): ReactElement[] {
  return useProviders().map((provider) => (
    <ProviderButton key={provider.id} provider={provider} {...props} />
  ));
}
