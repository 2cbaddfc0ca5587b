import type { User } from '@evenhouse/core/contracts/user';
import { useState, type ReactElement } from 'react';
import { saveProfile } from '../../api/meApi';
import { usePremium } from '../../hooks/usePremium';
import { t } from '../../locales';
import { useAppNavigation } from '../../navigation';
import { Group } from '../ui/Group';
import { Row } from '../ui/Row';
import { NameSheet } from './NameSheet';

export function AccountGroup({ user }: { user: User }): ReactElement {
  const navigation = useAppNavigation();
  const { isPremium } = usePremium();
  const [renaming, setRenaming] = useState(false);
  return (
    <>
      <Group label={t('settings.account')}>
        <Row
          icon="person-outline"
          title={t('settings.profile.changeName')}
          onPress={() => setRenaming(true)}
        />
        <Row
          icon="mail-outline"
          title={t('settings.email.title')}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
        <Row
          icon="key-outline"
          title={t(user.hasPassword ? 'settings.password.change' : 'settings.password.set')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <Row
          icon="card-outline"
          tone="info"
          title={t('settings.paymentDetails')}
          subtitle={t('settings.paymentDetailsHint')}
          onPress={() => navigation.navigate('PaymentDetails')}
        />
        <Row
          icon="star-outline"
          tone="warning"
          title={t('settings.premium')}
          subtitle={t(isPremium ? 'settings.premiumOn' : 'settings.premiumOff')}
          onPress={() => navigation.navigate('Paywall')}
        />
      </Group>
      {renaming && (
        <NameSheet
          title={t('settings.profile.changeName')}
          hint={t('auth.nameHint')}
          onSave={saveProfile}
          name={user.displayName}
          onClose={() => setRenaming(false)}
        />
      )}
    </>
  );
}
