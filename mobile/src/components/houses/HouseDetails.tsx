import type { ReactElement } from 'react';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';
import { useAppNavigation } from '../../navigation';
import { copyText } from '../../services/clipboard';
import { Group } from '../ui/Group';
import { IconButton } from '../ui/IconButton';
import { Label } from '../ui/Label';
import { Row } from '../ui/Row';

export function zoneLabel(timeZone: string): string {
  return timeZone.replace(/_/g, ' ');
}

export function HouseDetails(): ReactElement {
  const navigation = useAppNavigation();
  const { house, isAdmin } = useHouse();
  const { address, wifiNote, rules } = house;
  return (
    <>
      <Group label={t('houses.info.details')}>
        {!!wifiNote && (
          <Row
            icon="wifi"
            tone="info"
            title={t('houses.fields.wifi')}
            action={
              <IconButton
                variant="tinted"
                icon="copy-outline"
                label={t('houses.info.copyWifi')}
                onPress={() => copyText(wifiNote)}
              />
            }
          >
            <Label selectable>{wifiNote}</Label>
          </Row>
        )}
        {!!address && (
          <Row icon="location-outline" title={t('houses.info.address')} subtitle={address} />
        )}
        <Row icon="cash-outline" title={t('houses.fields.currency')} subtitle={house.currency} />
        <Row
          icon="time-outline"
          title={t('houses.fields.timeZone')}
          subtitle={zoneLabel(house.timeZone)}
        />
        {isAdmin && !wifiNote && !rules && (
          <Row
            icon="wifi"
            tone="info"
            title={t('houses.info.addNotes')}
            onPress={() => navigation.navigate('HouseEditor')}
          />
        )}
      </Group>
      {!!rules && (
        <Group form label={t('houses.fields.rules')}>
          <Label selectable>{rules}</Label>
        </Group>
      )}
    </>
  );
}
