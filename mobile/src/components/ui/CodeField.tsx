import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { radius, space } from '../../theme';
import { Field, useInputBox, type FieldProps } from './Field';
import { Label } from './Label';

const LENGTH = 6;

interface CodeFieldProps extends FieldProps {
  value: string;
  onChange: (code: string) => void;
  /** Called when the sixth character arrives. */
  onComplete?: (code: string) => void;
  /** Letters too, for an invite code. */
  letters?: boolean;
  autoFocus?: boolean;
}

function CodeBox(box: { character?: string; focused: boolean; error?: string }): ReactElement {
  return (
    <View style={[useInputBox(box), styles.box]}>
      <Label variant="title">{box.character}</Label>
    </View>
  );
}

/** Six boxes under one invisible input, so that paste, autofill and backspace just work. */
export function CodeField({
  value,
  onChange,
  onComplete,
  letters,
  autoFocus,
  ...field
}: CodeFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const change = (text: string): void => {
    const code = text
      .toUpperCase()
      .replace(letters ? /[^A-Z0-9]/g : /\D/g, '')
      .slice(0, LENGTH);
    if (code === value) return;
    onChange(code);
    if (code.length === LENGTH) onComplete?.(code);
  };
  return (
    <Field {...field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: LENGTH }, (_, index) => (
            <CodeBox
              key={index}
              character={value[index]}
              focused={focused && index === Math.min(value.length, LENGTH - 1)}
              error={field.error}
            />
          ))}
        </View>
        <TextInput
          aria-label={field.label}
          aria-invalid={!!field.error}
          value={value}
          onChangeText={change}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          autoFocus={autoFocus}
          inputMode={letters ? 'text' : 'numeric'}
          autoComplete={letters ? 'off' : 'one-time-code'}
          autoCapitalize="characters"
          autoCorrect={false}
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: space.sm },
  box: { flex: 1, minHeight: 58, justifyContent: 'center', borderRadius: radius.md },
  // iOS sends no touches to a view that is fully transparent.
  input: { opacity: 0.02, color: 'transparent', fontSize: 16 },
});
