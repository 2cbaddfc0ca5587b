import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type TextStyle,
} from 'react-native';
import { atUsersSize, growth, useStyles, useTheme, type Theme } from '../../theme';
import { Field, useInputBox, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'onChange' | 'onChangeText' | 'style'> {
  value: string;
  onChange: (text: string) => void;
  icon?: IconName;
  /** Inside the box, before and after the text. */
  leading?: ReactNode;
  trailing?: ReactNode;
  inputStyle?: StyleProp<TextStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  style,
  onChange,
  icon,
  leading = icon && <Icon name={icon} size={18} tone="muted" />,
  trailing,
  inputStyle,
  ...input
}: TextFieldProps): ReactElement {
  const { colors, dark } = useTheme();
  const styles = useStyles(createStyles);
  const [focused, setFocused] = useState(false);
  const limit = input.maxFontSizeMultiplier ?? growth.text;
  const box = useInputBox({ focused, error });
  return (
    <Field {...{ label, hideLabel, hint, error, style }}>
      <View style={box}>
        {leading ? <View style={styles.leading}>{leading}</View> : null}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={colors.placeholder}
          selectionColor={colors.brand.fill}
          keyboardAppearance={dark ? 'dark' : 'light'}
          maxFontSizeMultiplier={limit}
          {...input}
          onChangeText={onChange}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={atUsersSize(
            [
              styles.input,
              !!leading && styles.afterLeading,
              input.multiline && styles.multiline,
              inputStyle,
            ],
            limit,
          )}
        />
        {trailing}
      </View>
    </Field>
  );
}

const createStyles = ({ colors, space, textScale, type }: Theme) =>
  StyleSheet.create({
    leading: { paddingLeft: 14 },
    input: {
      flex: 1,
      minWidth: 0,
      alignSelf: 'stretch',
      paddingHorizontal: 14,
      paddingVertical: space.md,
      fontSize: type.body.fontSize,
      color: colors.text,
      // The box draws the focus ring.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    afterLeading: { paddingLeft: space.sm },
    multiline: {
      minHeight: 96 * textScale,
      lineHeight: type.body.lineHeight,
      textAlignVertical: 'top',
    },
  });
