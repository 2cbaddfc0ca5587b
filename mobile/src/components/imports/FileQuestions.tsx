import { currencyDigits } from '@evenhouse/core/money/currencies';
import { Fragment, type ReactElement } from 'react';
import { useHouse } from '../../hooks/useHouse';
import { formatDay, t } from '../../locales';
import { Group } from '../ui/Group';
import { OptionPicker } from '../ui/OptionPicker';
import { Segmented } from '../ui/Segmented';
import { TextField } from '../ui/TextField';
import { readRate, type ChoiceProps } from './importChoices';

/** What only the admin knows: how the dates are meant, and what other currencies are worth. */
export function FileQuestions({
  preview: { dateQuestion, otherCurrencies },
  choices,
  choose,
}: ChoiceProps): ReactElement {
  const { house, money } = useHouse();

  const askRate = ({ currency, rowCount }: (typeof otherCurrencies)[number]): ReactElement => {
    const { [currency]: typed = '' } = choices.rates;
    const rate = typed && readRate(typed);
    const setRate = (text: string | null): void =>
      choose({ rates: { ...choices.rates, [currency]: text } });
    const hundred = money(
      Math.round(Number(rate ?? 0) * 100 * 10 ** currencyDigits(house.currency)),
    );
    return (
      <Fragment key={currency}>
        <Segmented
          label={t('imports.currencyRows', { count: rowCount, currency })}
          options={[
            { value: 'convert', label: t('imports.convert') },
            { value: 'skip', label: t('imports.leaveOut') },
          ]}
          value={typed === null ? 'skip' : 'convert'}
          onChange={(way) => setRate(way === 'skip' ? null : (typed ?? ''))}
        />
        {typed !== null && (
          <TextField
            label={t('imports.rate', { currency, houseCurrency: house.currency })}
            inputMode="decimal"
            value={typed}
            onChange={setRate}
            hint={rate ? t('imports.rateRead', { currency, amount: hundred }) : undefined}
            error={typed && !rate ? t('imports.rateInvalid') : undefined}
          />
        )}
      </Fragment>
    );
  };

  return (
    <>
      {dateQuestion && (
        <Group form label={t('imports.dates')}>
          <OptionPicker
            label={t('imports.dateQuestion', { text: dateQuestion.text })}
            options={dateQuestion.readings.map(({ order, date }) => ({
              value: order,
              label: formatDay(date, 'long'),
            }))}
            value={choices.dateOrder}
            onChange={(dateOrder) => choose({ dateOrder })}
          />
        </Group>
      )}
      {otherCurrencies.length > 0 && (
        <Group form label={t('imports.currencies')}>
          {otherCurrencies.map(askRate)}
        </Group>
      )}
    </>
  );
}
