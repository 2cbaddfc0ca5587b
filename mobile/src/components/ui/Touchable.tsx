import type { ReactElement, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A browser presses only buttons with the space bar; keyboard users expect it of every control. */
function pressWithSpace(onPress: () => void): object {
  return {
    onKeyDown: (event: KeyboardEvent) => {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
}

/** What every control is made of: it has a role, and shows that it is pressed or disabled. */
export function Touchable({
  role = 'button',
  onPress,
  disabled,
  style,
  ...pressable
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      {...(Platform.OS === 'web' && role !== 'button' && !disabled && pressWithSpace(onPress))}
      {...pressable}
      style={({ pressed }) => [
        styles.ringed,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Inside the control, the focus ring would be hidden by a button's face.
  ringed: { outlineOffset: 1 },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.5 },
});
