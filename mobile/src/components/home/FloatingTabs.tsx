import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useTabBadges } from '../../hooks/useBadges';
import { useSpring } from '../../hooks/useSpring';
import type { TabName } from '../../navigation/tabs';
import { useStyles, useTheme, type Theme } from '../../theme';
import { TabButton } from './TabButton';

export type TabsState = Pick<BottomTabBarProps, 'state' | 'navigation'>;

export function FloatingTabs({ state, navigation }: TabsState): ReactElement {
  const { dark } = useTheme();
  const styles = useStyles(createStyles);
  const badgeOf = useTabBadges(state.routeNames[state.index] as TabName);
  const [barWidth, setBarWidth] = useState(0);
  const width = barWidth / state.routes.length;
  const translateX = Animated.multiply(useSpring(state.index), width);

  return (
    <View style={styles.float}>
      <BlurView intensity={60} tint={dark ? 'dark' : 'light'} style={styles.blur} />
      <View style={styles.frost}>
        <View
          role="tablist"
          onLayout={({ nativeEvent }) => setBarWidth(nativeEvent.layout.width)}
          style={styles.tabs}
        >
          <Animated.View style={[styles.highlight, { width, transform: [{ translateX }] }]} />
          {state.routes.map(({ key, name }, index) => (
            <TabButton
              key={key}
              name={name as TabName}
              selected={index === state.index}
              badge={badgeOf(name as TabName)}
              onPress={() => {
                navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
                navigation.navigate(name);
              }}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const createStyles = ({ colors, radius, shadow, space }: Theme) => {
  const borderRadius = radius.card + space.xs;
  return StyleSheet.create({
    float: { borderRadius, boxShadow: shadow.floating },
    blur: { position: 'absolute', inset: 0, overflow: 'hidden', borderRadius },
    frost: {
      padding: space.xs,
      borderRadius,
      borderWidth: 1,
      borderColor: colors.cardBorder,
      backgroundColor: colors.frost,
    },
    tabs: { flexDirection: 'row' },
    highlight: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      borderRadius: radius.card,
      backgroundColor: colors.brand.soft,
    },
  });
};
