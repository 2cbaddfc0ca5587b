import { deleteMe, type Proof } from '@evenhouse/core/contracts/me';
import type { ReactElement } from 'react';
import { deleteAccount, fetchDeletionPreview, useDeletionPreview } from '../../api/meApi';
import { HousesAtStake, warningsAbout } from '../../components/settings/HousesAtStake';
import { NO_PROOF, ProofField, readProof } from '../../components/settings/ProofField';
import { Button } from '../../components/ui/Button';
import { confirm } from '../../components/ui/confirm';
import { Group } from '../../components/ui/Group';
import { Loaded } from '../../components/ui/Loaded';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { toast } from '../../components/ui/toast';
import { useForm } from '../../hooks/useForm';
import { usePremium } from '../../hooks/usePremium';
import { t } from '../../locales';

async function confirmAndDelete(proof: Proof): Promise<void> {
  // The last question must show the balances as they are now, not as they were cached.
  const { houses } = await fetchDeletionPreview();
  const confirmed = await confirm({
    title: t('settings.deletion.confirmTitle'),
    message: [...warningsAbout(houses), t('settings.deletion.final')].join('\n\n'),
    confirmLabel: t('settings.deletion.confirm'),
    destructive: true,
  });
  if (!confirmed) return;
  await deleteAccount(proof);
  toast({ message: t('settings.deletion.done') });
}

export function DeleteAccountScreen(): ReactElement {
  const { isPremium } = usePremium();
  const preview = useDeletionPreview();
  const form = useForm({
    initial: NO_PROOF,
    schema: deleteMe.body,
    toInput: readProof,
    onSubmit: confirmAndDelete,
  });

  return (
    <Screen title={t('settings.deletion.title')}>
      <Group>
        <Row
          icon="trash-outline"
          tone="danger"
          title={t('settings.deletion.removedTitle')}
          subtitle={t('settings.deletion.removed')}
        />
        <Row
          icon="people-outline"
          tone="info"
          title={t('settings.deletion.keptTitle')}
          subtitle={t('settings.deletion.kept')}
        />
      </Group>
      <Loaded query={preview}>{({ houses }) => <HousesAtStake houses={houses} />}</Loaded>
      {isPremium && <Notice tone="warning" message={t('settings.deletion.subscription')} />}
      <Group form>
        <ProofField form={form} />
        <Notice message={form.error} />
        <Button
          tone="danger"
          label={t('settings.deletion.submit')}
          loading={form.submitting}
          onPress={form.submit}
        />
      </Group>
    </Screen>
  );
}
