import type { FieldProps } from './Field';

/** Days are `YYYY-MM-DD`. */
export interface DateFieldProps extends FieldProps {
  value: string | null;
  onChange: (day: string) => void;
  /** Makes the date optional: adds a button that clears it. */
  onClear?: () => void;
  min?: string;
  max?: string;
}
