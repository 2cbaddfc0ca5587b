import { CURRENCIES } from '@evenhouse/core/money/currencies';
import type { ReactElement } from 'react';
import { t } from '../../locales';
import { OptionPicker } from '../ui/OptionPicker';
import { TextField } from '../ui/TextField';

const CURRENCY_OPTIONS = CURRENCIES.map(({ code, name }) => ({
  value: code,
  label: `${code} · ${name}`,
}));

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
        options={CURRENCY_OPTIONS}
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
