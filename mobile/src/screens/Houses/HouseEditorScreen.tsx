import { houseEditSchema } from '@evenhouse/core/contracts/houses';
import type { ReactElement } from 'react';
import { useSaveHouse, useTimeZones } from '../../api/housesApi';
import { HouseBasics } from '../../components/houses/HouseBasics';
import { zoneLabel } from '../../components/houses/HouseDetails';
import { Button } from '../../components/ui/Button';
import { Group } from '../../components/ui/Group';
import { Notice } from '../../components/ui/Notice';
import { OptionPicker } from '../../components/ui/OptionPicker';
import type { Option } from '../../components/ui/OptionSheet';
import { Screen } from '../../components/ui/Screen';
import { TextField } from '../../components/ui/TextField';
import { useForm } from '../../hooks/useForm';
import { useHouse } from '../../hooks/useHouse';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { t } from '../../locales';

/** A device may have given the house an older name of its zone, which the list lacks. */
function useZoneOptions(current: string): Option<string>[] {
  const listed = useTimeZones().data?.items ?? [];
  const zones = listed.some(({ name }) => name === current)
    ? listed
    : [{ name: current, places: '' }, ...listed];
  return zones.map(({ name, places }) => ({ value: name, label: zoneLabel(name), detail: places }));
}

export function HouseEditorScreen(): ReactElement {
  const { house } = useHouse();
  const { name, currency, timeZone } = house;
  const zones = useZoneOptions(timeZone);
  const save = useSaveHouse(house);
  const form = useForm({
    initial: {
      name,
      currency,
      timeZone,
      address: house.address ?? '',
      wifiNote: house.wifiNote ?? '',
      rules: house.rules ?? '',
    },
    schema: houseEditSchema.omit({ version: true }),
    onSubmit: (details): Promise<void> => save(details).then(() => leave()),
  });
  const leave = useLeaveGuard(form.dirty);

  return (
    <Screen
      title={t('houses.info.editTitle')}
      footer={
        <>
          <Notice message={form.error} />
          <Button label={t('common.save')} loading={form.submitting} onPress={form.submit} />
        </>
      }
    >
      <Group form>
        <HouseBasics field={form.field} />
        <OptionPicker
          searchable
          label={t('houses.fields.timeZone')}
          hint={t('houses.fields.timeZoneHint')}
          options={zones}
          {...form.field('timeZone')}
        />
      </Group>
      <Group form>
        <TextField
          label={t('houses.fields.wifi')}
          hint={t('houses.fields.wifiHint')}
          autoCapitalize="none"
          autoCorrect={false}
          {...form.field('wifiNote')}
        />
        <TextField multiline label={t('houses.fields.rules')} {...form.field('rules')} />
      </Group>
    </Screen>
  );
}
