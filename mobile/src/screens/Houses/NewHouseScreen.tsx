import { newHouseSchema } from '@evenhouse/core/contracts/houses';
import { isCurrency } from '@evenhouse/core/money/currencies';
import countryToCurrency from 'country-to-currency';
import { getCalendars, getLocales } from 'expo-localization';
import type { ReactElement } from 'react';
import { useSaveHouse } from '../../api/housesApi';
import { HouseBasics } from '../../components/houses/HouseBasics';
import { useOpenHouse } from '../../components/houses/useOpenHouse';
import { Button } from '../../components/ui/Button';
import { Group } from '../../components/ui/Group';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { t } from '../../locales';

const CURRENCY_OF: Record<string, string> = countryToCurrency;

/** A phone knows its currency; a browser knows only its region. */
function localCurrency(): string {
  const known = getLocales().map(
    ({ currencyCode, regionCode }) => currencyCode ?? CURRENCY_OF[regionCode ?? ''] ?? '',
  );
  return known.find(isCurrency) ?? 'EUR';
}

export function NewHouseScreen(): ReactElement {
  const openHouse = useOpenHouse();
  const save = useSaveHouse();
  const form = useForm({
    initial: { name: '', currency: localCurrency(), address: '' },
    schema: newHouseSchema,
    toInput: (values) => ({
      ...values,
      timeZone: newHouseSchema.shape.timeZone.catch('UTC').parse(getCalendars()[0].timeZone),
    }),
    onSubmit: (details) => save(details).then(openHouse),
  });
  useLeaveGuard(form.dirty);

  return (
    <Screen
      title={t('houses.picker.newTitle')}
      footer={
        <Button label={t('houses.picker.create')} loading={form.submitting} onPress={form.submit} />
      }
    >
      <Group form>
        <HouseBasics autoFocus field={form.field} />
      </Group>
      <Notice message={form.error} />
    </Screen>
  );
}
