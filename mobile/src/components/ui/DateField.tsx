import { dateToDay, dayToDate } from '@evenhouse/core/dates/days';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { currentLocale, formatDay, t } from '../../locales';
import { useTheme } from '../../theme';
import { Button } from './Button';
import { ClearButton } from './ClearButton';
import type { DateFieldProps } from './dateFieldProps';
import { PickerField } from './PickerField';
import { Sheet } from './Sheet';

/** Opens Android's date dialog, or the iOS calendar in a sheet. */
export function DateField({
  value,
  onChange,
  onClear,
  min,
  max,
  ...field
}: DateFieldProps): ReactElement {
  const { colors, dark } = useTheme();
  // The calendar also reports a date while its month wheel turns, so "Done" commits it.
  const [draft, setDraft] = useState<Date | null>(null);
  const range = {
    minimumDate: min ? dayToDate(min) : undefined,
    maximumDate: max ? dayToDate(max) : undefined,
  };

  const commit = (date: Date): void => {
    setDraft(null);
    onChange(dateToDay(date));
  };
  const open = (): void => {
    const shown = value ? dayToDate(value) : new Date();
    if (Platform.OS === 'ios') return setDraft(shown);
    DateTimePickerAndroid.open({
      ...range,
      value: shown,
      onValueChange: (_event, date) => commit(date),
    });
  };

  return (
    <>
      <PickerField
        {...field}
        text={value ? formatDay(value) : undefined}
        placeholder={t('common.chooseDate')}
        icon="calendar-outline"
        action={onClear && value ? <ClearButton label={field.label} onPress={onClear} /> : null}
        onPress={open}
      />
      {draft && (
        <Sheet
          title={field.label}
          onClose={() => setDraft(null)}
          footer={<Button label={t('common.done')} onPress={() => commit(draft)} />}
        >
          <DateTimePicker
            {...range}
            value={draft}
            display="inline"
            locale={currentLocale()}
            accentColor={colors.primary}
            themeVariant={dark ? 'dark' : 'light'}
            onValueChange={(_event, date) => setDraft(date)}
            style={styles.calendar}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
