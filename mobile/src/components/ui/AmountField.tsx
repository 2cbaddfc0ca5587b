import { currencySymbol, toAmountText } from '@evenhouse/core/money/formatMoney';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { currentLocale } from '../../locales';
import { growth, space } from '../../theme';
import { Label } from './Label';
import { TextField, type TextFieldProps } from './TextField';

interface AmountFieldProps extends TextFieldProps {
  currency: string;
  /** For the one amount that a form is about. */
  large?: boolean;
}

/** Holds the text as typed; `readAmount` in useForm turns it into minor units. */
export function AmountField({ currency, large, ...field }: AmountFieldProps): ReactElement {
  return (
    <TextField
      inputMode="decimal"
      autoComplete="off"
      placeholder={toAmountText(0, currency, currentLocale())}
      leading={
        <Label variant={large ? 'title' : 'strong'} tone="muted">
          {currencySymbol(currency, currentLocale())}
        </Label>
      }
      maxFontSizeMultiplier={large ? growth.display : growth.text}
      inputStyle={[styles.amount, large && styles.large]}
      {...field}
    />
  );
}

const styles = StyleSheet.create({
  amount: { fontVariant: ['tabular-nums'] },
  large: { fontSize: 30, fontWeight: '800', paddingVertical: space.md },
});
