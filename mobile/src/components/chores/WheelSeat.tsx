import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useHouse } from '../../hooks/useHouse';
import { useSpring } from '../../hooks/useSpring';
import { radius, seriesColor, useStyles, useTheme, type Theme } from '../../theme';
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

  const own = seriesColor(
    colors,
    members.findIndex((member) => member.userId === userId),
  );
  const color = dimmed ? colors.neutral.fill : own;
  const named = seatCount <= MOST_SEATS_WITH_NAMES;
  const { x, y } = pointAt((RADIUS.seats + (named ? 0 : 6)) * scale, index * sweepOf(seatCount));
  const place = [{ translateX: x }, { translateY: y }, { rotate: upright }];
  const ink = current ? colors.onSeries : dimmed ? colors.muted : colors.text;
  const mark = MARKS[state];

  return (
    <Animated.View style={[styles.layer, { transform: [{ scale: between(1, 1.04) }] }]}>
      <Animated.View
        style={[styles.layer, { opacity: between(dimmed ? 0.1 : dark ? 0.24 : 0.2, 1) }]}
      >
        <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
          <Path
            d={wedgePath(index, seatCount)}
            fill={color}
            stroke={color}
            strokeWidth={CORNER * 2}
            strokeLinejoin="round"
          />
        </Svg>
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
            allowFontScaling={false}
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
