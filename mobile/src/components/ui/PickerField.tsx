import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { t } from '../../locales';
import { radius, space, useTheme } from '../../theme';
import { Field, useInputBox, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Label } from './Label';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldProps {
  /** The current choice in words. */
  text?: string;
  placeholder?: string;
  leading?: ReactNode;
  icon?: IconName;
  /** A control at the end of the box, in place of the icon. */
  action?: ReactNode;
  disabled?: boolean;
  onPress: () => void;
}

/** Looks like an input, and opens a sheet or a picker. */
export function PickerField({
  text,
  placeholder = t('common.choose'),
  leading,
  icon = 'chevron-down',
  action,
  disabled,
  onPress,
  ...field
}: PickerFieldProps): ReactElement {
  const { cramped } = useTheme();
  const box = useInputBox(field);
  return (
    <Field {...field}>
      <View style={box}>
        <Touchable
          aria-label={t('common.fieldValue', { label: field.label, value: text ?? placeholder })}
          disabled={disabled}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
          style={styles.face}
        >
          {leading}
          <Label
            numberOfLines={cramped ? 2 : 1}
            tone={text ? undefined : 'muted'}
            style={styles.text}
          >
            {text ?? placeholder}
          </Label>
          {!action && <Icon name={icon} size={16} tone="muted" />}
        </Touchable>
        {action}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  face: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
  },
  text: { flex: 1 },
});
