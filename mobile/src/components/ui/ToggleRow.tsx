import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSpring } from '../../hooks/useSpring';
import { radius, useTheme } from '../../theme';
import { Row, type RowProps } from './Row';

interface ToggleRowProps extends Pick<
  RowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'leading' | 'disabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, since a browser's own is too small a target. */
export function ToggleRow({ value, onChange, ...row }: ToggleRowProps): ReactElement {
  const { colors } = useTheme();
  const translateX = useSpring(value ? 20 : 0);
  const backgroundColor = value ? colors.primary : colors.neutral.fill;
  return (
    <Row
      {...row}
      role="switch"
      checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, { backgroundColor }]}>
          <Animated.View
            style={[styles.thumb, { backgroundColor: colors.surface, transform: [{ translateX }] }]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, height: 30, padding: 3, borderRadius: radius.pill },
  thumb: { width: 24, height: 24, borderRadius: radius.pill },
});
