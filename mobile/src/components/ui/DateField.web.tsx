import { useState, type CSSProperties, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDay, t } from '../../locales';
import { useStyles, type Theme } from '../../theme';
import { ClearButton } from './ClearButton';
import type { DateFieldProps } from './dateFieldProps';
import { Field, useInputBox } from './Field';
import { Icon } from './Icon';
import { Label } from './Label';

/** The browser's own date input. */
export function DateField({
  value,
  onChange,
  onClear,
  min,
  // Without a maximum, browsers accept six-digit years.
  max = '9999-12-31',
  ...field
}: DateFieldProps): ReactElement {
  const style = useStyles(createStyles);
  // While a date is half typed the input reports '' or the year 0002; the form sees neither.
  const [typed, setTyped] = useState<string | null>(null);
  const box = useInputBox({ focused: typed !== null, error: field.error });
  const clearable = onClear && !!value;
  return (
    <Field {...field}>
      <View style={box}>
        {typed === null && (
          // The input writes a date as the browser does, where 01/08 may be either month.
          <View
            aria-hidden
            style={[StyleSheet.absoluteFill, styles.written, clearable && styles.clear]}
          >
            <Label numberOfLines={1} tone={value ? undefined : 'muted'} style={styles.day}>
              {value ? formatDay(value) : t('common.chooseDate')}
            </Label>
            {!clearable && <Icon name="calendar-outline" size={16} tone="muted" />}
          </View>
        )}
        <input
          type="date"
          aria-label={field.label}
          aria-invalid={!!field.error}
          value={typed ?? value ?? ''}
          min={min}
          max={max}
          onFocus={() => setTyped(value ?? '')}
          onBlur={() => setTyped(null)}
          onChange={({ target: { value: day } }) => {
            if (typed !== null) setTyped(day);
            if (!day) onClear?.();
            else if (!day.startsWith('0')) onChange(day);
          }}
          onClick={(event) => event.currentTarget.showPicker()}
          style={{ ...style, opacity: typed === null ? 0 : 1 }}
        />
        {clearable && <ClearButton label={field.label} onPress={onClear} />}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  written: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 14,
    pointerEvents: 'none',
  },
  clear: { paddingRight: 40 },
  day: { flex: 1 },
});

const createStyles = ({ colors, dark, textScale, type }: Theme): CSSProperties => ({
  flex: 1,
  width: 0,
  alignSelf: 'stretch',
  padding: '12px 8px 12px 14px',
  border: 0,
  outline: 0,
  background: 'none',
  color: colors.text,
  colorScheme: dark ? 'dark' : 'light',
  font: `${type.body.fontSize * textScale}px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif`,
});
