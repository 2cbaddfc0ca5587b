import { useState, type CSSProperties, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles, type Theme } from '../../theme';
import { ClearButton } from './ClearButton';
import type { DateFieldProps } from './dateFieldProps';
import { Field, useInputBox } from './Field';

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
  return (
    <Field {...field}>
      <View style={box}>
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
          style={style}
        />
        {onClear && value ? <ClearButton label={field.label} onPress={onClear} /> : null}
      </View>
    </Field>
  );
}

const createStyles = ({ colors, dark, type }: Theme): CSSProperties => ({
  flex: 1,
  width: 0,
  alignSelf: 'stretch',
  padding: '0 8px 0 14px',
  border: 0,
  outline: 0,
  background: 'none',
  color: colors.text,
  colorScheme: dark ? 'dark' : 'light',
  font: `${type.body.fontSize}px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif`,
});
