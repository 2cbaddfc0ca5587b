import { useEffect, type ReactElement } from 'react';
import { useHouses } from '../../api/housesApi';
import { HouseChoices } from '../../components/houses/HouseChoices';
import { StrandedItems } from '../../components/sync/StrandedItems';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { t } from '../../locales';
import { useAppNavigation } from '../../navigation';
import { pendingInvite } from '../../stores/pendingInvite';
import { useSession } from '../../stores/session';

export function HousePickerScreen(): ReactElement {
  const navigation = useAppNavigation();
  const name = useSession((session) => session.user?.displayName ?? '');
  const houses = useHouses();

  // Every sign-in arrives here, so this is where an invite accepted before it is picked up.
  useEffect(() => {
    void pendingInvite().then((code) => code && navigation.navigate('Invitation', { code }));
  }, [navigation]);

  return (
    <Screen
      eyebrow={t('houses.picker.greeting', { name })}
      title={t('houses.picker.title')}
      onRefresh={houses.refetch}
      actions={
        <IconButton
          variant="frosted"
          icon="settings-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <HouseChoices />
      <StrandedItems />
    </Screen>
  );
}
