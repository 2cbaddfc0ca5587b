import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { usePremium } from '../../hooks/usePremium';
import { t } from '../../locales';
import { getAppServices } from '../../services/appServices';
import type { BillingService } from '../../services/billing';
import { Button } from '../ui/Button';
import { CheckMark } from '../ui/Checkbox';
import { Group } from '../ui/Group';
import { NotLoaded } from '../ui/Loaded';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { Benefits } from './Benefits';
import { usePurchase } from './usePurchase';

interface PaywallProps {
  onUnlocked?: () => void;
}

function NothingToBuy(): ReactElement {
  return (
    <Notice tone="info" title={t('premium.unavailableTitle')} message={t('premium.unavailable')} />
  );
}

function Shop({ billing, onUnlocked }: PaywallProps & { billing: BillingService }): ReactElement {
  const { isPremium } = usePremium();
  const { buy, restore, busy, problem } = usePurchase(billing, onUnlocked);
  const packages = useQuery({
    queryKey: ['billingPackages'],
    queryFn: () => billing.getPackages(),
    // A price must be the store's price of today.
    gcTime: 0,
  });
  const [chosenId, setChosenId] = useState<string>();
  const offered = isPremium ? [] : packages.data;
  const chosen = offered?.find(({ id }) => id === chosenId) ?? offered?.[0];

  return (
    <Screen
      title={t('premium.title')}
      footer={
        <>
          {problem && <Notice {...problem} />}
          {chosen && (
            <Button
              label={t(`premium.packages.${chosen.period}.buy`, { price: chosen.price })}
              loading={busy === 'buy'}
              disabled={!!busy}
              onPress={() => buy(chosen.id)}
            />
          )}
          <Button
            compact
            variant="plain"
            label={t('premium.restore')}
            loading={busy === 'restore'}
            disabled={!!busy}
            onPress={restore}
          />
        </>
      }
    >
      <Benefits />
      {!offered && <NotLoaded query={packages} skeleton={<Skeleton rows={2} />} />}
      {offered?.length === 0 && !isPremium && <NothingToBuy />}
      {chosen && (
        <Group label={t('premium.plans')} note={t('premium.cancelAnytime')}>
          {offered?.map(({ id, period, price }) => (
            <Row
              key={id}
              role="radio"
              checked={id === chosen.id}
              leading={<CheckMark checked={id === chosen.id} />}
              title={t(`premium.packages.${period}.title`)}
              subtitle={t(`premium.packages.${period}.terms`)}
              value={price}
              trailing={null}
              onPress={() => setChosenId(id)}
            />
          ))}
        </Group>
      )}
    </Screen>
  );
}

export function Paywall({ onUnlocked }: PaywallProps): ReactElement {
  const { isPremium } = usePremium();
  const { billing } = getAppServices();
  if (billing) return <Shop billing={billing} onUnlocked={onUnlocked} />;
  return (
    <Screen title={t('premium.title')}>
      <Benefits />
      {!isPremium && <NothingToBuy />}
    </Screen>
  );
}
