import { renewInviteCode } from '@evenhouse/core/contracts/invites';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useClock } from '../../hooks/useClock';
import { useHouse } from '../../hooks/useHouse';
import { formatMoment, t } from '../../locales';
import { useAppNavigation } from '../../navigation';
import { copyText } from '../../services/clipboard';
import { space } from '../../theme';
import { Button } from '../ui/Button';
import { confirm } from '../ui/confirm';
import { Group } from '../ui/Group';
import { IconButton } from '../ui/IconButton';
import { Label } from '../ui/Label';
import { toastError } from '../ui/toast';

export function useCodeHasExpired(): boolean {
  const { inviteCodeExpiresAt } = useHouse().house;
  return useClock((now) => String(now >= new Date(inviteCodeExpiresAt))) === 'true';
}

export function InviteCodeCard(): ReactElement {
  const navigation = useAppNavigation();
  const { house, isAdmin } = useHouse();
  const expired = useCodeHasExpired();
  const renewal = useApiMutation(renewInviteCode);

  const renew = async (): Promise<void> => {
    const question = {
      title: t('houses.invite.renewTitle'),
      message: t('houses.invite.renewMessage'),
      confirmLabel: t('houses.invite.renew'),
    };
    if (expired || (await confirm(question))) await renewal.mutateAsync().catch(toastError);
  };

  return (
    <Group form label={t('houses.invite.code')}>
      <View style={styles.line}>
        <View style={styles.text}>
          <Label
            selectable
            variant="display"
            tone={expired ? 'muted' : 'brand'}
            style={[styles.code, expired && styles.expired]}
          >
            {house.inviteCode}
          </Label>
          <Label variant="small" tone={expired ? 'warning' : 'muted'}>
            {expired
              ? t(isAdmin ? 'houses.invite.expiredAdmin' : 'houses.invite.expired')
              : t('houses.invite.validUntil', { moment: formatMoment(house.inviteCodeExpiresAt) })}
          </Label>
        </View>
        {!expired && (
          <IconButton
            variant="tinted"
            icon="copy-outline"
            label={t('houses.invite.copyCode')}
            onPress={() => copyText(house.inviteCode)}
          />
        )}
      </View>
      <View style={styles.line}>
        {!expired && (
          <Button
            icon="share-outline"
            label={t('houses.invite.open')}
            onPress={() => navigation.navigate('InviteHousemates')}
            style={styles.button}
          />
        )}
        {isAdmin && (
          <Button
            variant={expired ? 'filled' : 'tinted'}
            label={t('houses.invite.renew')}
            loading={renewal.isPending}
            onPress={renew}
            style={styles.button}
          />
        )}
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  text: { flex: 1 },
  code: { letterSpacing: 3 },
  expired: { textDecorationLine: 'line-through' },
  button: { flexGrow: 1 },
});
