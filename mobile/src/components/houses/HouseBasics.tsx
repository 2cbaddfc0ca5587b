import { CURRENCIES, currencyName } from '@evenhouse/core/money/currencies';
import { useMemo, type ReactElement } from 'react';
import { t, useLanguage } from '../../locales';
import { OptionPicker } from '../ui/OptionPicker';
import { TextField } from '../ui/TextField';

interface HouseBasicsProps {
  field: (name: 'name' | 'currency' | 'address') => {
    value: string;
    onChange: (value: string) => void;
    error?: string;
  };
  autoFocus?: boolean;
}

/** The fields that creating and editing a house share. */
export function HouseBasics({ field, autoFocus }: HouseBasicsProps): ReactElement {
  const language = useLanguage();
  const currencies = useMemo(
    () =>
      CURRENCIES.map((currency) => ({
        value: currency.code,
        label: `${currency.code} · ${currencyName(currency, language)}`,
      })),
    [language],
  );
  return (
    <>
      <TextField
        label={t('houses.fields.name')}
        placeholder={t('houses.fields.namePlaceholder')}
        autoCapitalize="words"
        autoFocus={autoFocus}
        {...field('name')}
      />
      <OptionPicker
        searchable
        label={t('houses.fields.currency')}
        hint={t('houses.fields.currencyHint')}
        options={currencies}
        {...field('currency')}
      />
      <TextField
        label={t('houses.fields.address')}
        autoComplete="street-address"
        {...field('address')}
      />
    </>
  );
}
