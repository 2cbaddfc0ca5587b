import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles, type Theme } from '../../theme';
import { Field, type FieldProps } from './Field';
import { Label } from './Label';
import { Touchable } from './Touchable';

interface SegmentedProps<Value> extends FieldProps {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One of two to four short choices. For more, use `OptionPicker`. */
export function Segmented<Value extends string | number>({
  options,
  value,
  onChange,
  ...field
}: SegmentedProps<Value>): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} style={styles.track}>
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              style={[styles.segment, chosen && styles.chosen]}
            >
              <Label variant="smallStrong" align="center" tone="muted" style={chosen && styles.ink}>
                {option.label}
              </Label>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const createStyles = ({ colors, radius, size, space }: Theme) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      padding: 2,
      borderRadius: radius.lg,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      backgroundColor: colors.surface,
    },
    segment: {
      flexGrow: 1,
      minHeight: size.target,
      minWidth: size.target,
      justifyContent: 'center',
      paddingHorizontal: space.sm,
      borderRadius: radius.lg - 3,
    },
    chosen: { backgroundColor: colors.primary },
    ink: { color: colors.onPrimary },
  });
