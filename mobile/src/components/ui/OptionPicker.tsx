import { useState, type ReactElement } from 'react';
import type { FieldProps } from './Field';
import { Icon } from './Icon';
import { OptionSheet, type OptionChoice } from './OptionSheet';
import { PickerField } from './PickerField';

interface OptionPickerProps<Value> extends FieldProps, OptionChoice<Value> {
  placeholder?: string;
  disabled?: boolean;
}

/** A field that shows one choice and opens the rest in a sheet. */
export function OptionPicker<Value extends string | number | null>({
  options,
  value,
  onChange,
  searchable,
  ...field
}: OptionPickerProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <PickerField
        {...field}
        text={chosen?.label}
        leading={
          chosen?.icon ? <Icon name={chosen.icon} size={18} tone="brand" /> : chosen?.leading
        }
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          {...{ options, value, onChange, searchable }}
          title={field.label}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
