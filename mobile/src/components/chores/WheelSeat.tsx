import { useId, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { useHouse } from '../../hooks/useHouse';
import { useSpring } from '../../hooks/useSpring';
import { radius, seriesColor, useStyles, useTheme, type Theme } from '../../theme';
import { darkColors } from '../../theme/colors';
import { Icon, type IconName } from '../ui/Icon';
import { Label } from '../ui/Label';
import { MemberAvatar } from '../ui/MemberAvatar';
import { CORNER, pointAt, RADIUS, sweepOf, VIEW_BOX, wedgePath } from './wheelGeometry';
import type { Seat, SeatState } from './wheelSeats';

interface WheelSeatProps extends Seat {
  index: number;
  seatCount: number;
  /** Points per unit of the drawing. */
  scale: number;
  /** Undoes the wheel's turning, so that faces stay upright like the cars of a Ferris wheel. */
  upright: Animated.AnimatedInterpolation<string>;
}

const MARKS: Partial<Record<SeatState, IconName>> = {
  handed: 'swap-horizontal',
  skipped: 'play-skip-forward',
  away: 'airplane',
};

const MOST_SEATS_WITH_NAMES = 7;

function Wedge({ path, color }: { path: string; color: string }): ReactElement {
  const id = useId();
  const paint = `url(#${id})`;
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
      <Defs>
        <RadialGradient id={id} cx={0} cy={0} r={RADIUS.outer} gradientUnits="userSpaceOnUse">
          <Stop offset={0} stopColor="white" />
          <Stop offset={0.85} stopColor={color} />
        </RadialGradient>
      </Defs>
      <Path d={path} fill={paint} stroke={paint} strokeWidth={CORNER * 2} strokeLinejoin="round" />
    </Svg>
  );
}

export function WheelSeat({
  userId,
  state,
  index,
  seatCount,
  scale,
  upright,
}: WheelSeatProps): ReactElement {
  const { colors, dark } = useTheme();
  const styles = useStyles(createStyles);
  const { members, nameOf } = useHouse();
  const current = state === 'now' || state === 'handed';
  const dimmed = state === 'skipped' || state === 'away';
  const lift = useSpring(current ? 1 : 0);
  const between = (rest: number, lifted: number): Animated.AnimatedInterpolation<number> =>
    lift.interpolate({ inputRange: [0, 1], outputRange: [rest, lifted] });

  // Wedges are large fills, so both themes use the bright shade of a member's colour.
  const own = seriesColor(
    darkColors,
    members.findIndex((member) => member.userId === userId),
  );
  const color = dimmed ? colors.neutral.fill : own;
  const named = seatCount <= MOST_SEATS_WITH_NAMES;
  const { x, y } = pointAt((RADIUS.seats + (named ? 0 : 6)) * scale, index * sweepOf(seatCount));
  const place = [{ translateX: x }, { translateY: y }, { rotate: upright }];
  const ink = current ? darkColors.onSeries : dimmed ? colors.muted : colors.text;
  const mark = MARKS[state];

  return (
    <Animated.View style={[styles.layer, { transform: [{ scale: between(1, 1.04) }] }]}>
      <Animated.View
        style={[styles.layer, { opacity: between(dimmed ? 0.1 : dark ? 0.26 : 0.3, 1) }]}
      >
        <Wedge path={wedgePath(index, seatCount)} color={color} />
      </Animated.View>
      <Animated.View style={[styles.person, { width: 58 * scale, transform: place }]}>
        <View style={styles.ring}>
          <View style={dimmed && styles.dimmed}>
            <MemberAvatar userId={userId} size={Math.round(30 * scale)} />
          </View>
          {mark && (
            <View style={styles.mark}>
              <Icon name={mark} size={10} color={colors.surface} />
            </View>
          )}
        </View>
        {named && (
          <Label
            variant="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={[styles.name, { color: ink }]}
          >
            {nameOf(userId).split(' ')[0]}
          </Label>
        )}
      </Animated.View>
    </Animated.View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
    person: { alignItems: 'center' },
    ring: { padding: 2, borderRadius: radius.pill, backgroundColor: colors.surface },
    dimmed: { opacity: 0.35 },
    mark: {
      position: 'absolute',
      top: -2,
      right: -6,
      padding: 3,
      borderRadius: radius.pill,
      backgroundColor: colors.text,
    },
    name: { maxWidth: '100%', fontWeight: '700' },
  });
