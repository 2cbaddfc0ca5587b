import { roundFrom, type AwaySpan } from '@evenhouse/core/chores/rotation';
import type { Chore } from '@evenhouse/core/contracts/chores';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';
import { radius, space, useStyles, useTheme, type Theme } from '../../theme';
import { useWheelAngle } from './useWheelAngle';
import { pegSpacing, pointAt, RADIUS, VIEW_BOX, WHEEL_UNITS } from './wheelGeometry';
import { WheelSeat } from './WheelSeat';
import { seatsOf } from './wheelSeats';

// A rounded triangle that hangs from 0,0, the point it swings around.
const POINTER = 'M -8 -5 H 8 Q 15 -5 11.5 1.5 L 3 16 Q 0 21 -3 16 L -11.5 1.5 Q -15 -5 -8 -5 Z';

function Pegs({ spacing }: { spacing: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
      {Array.from({ length: Math.round(360 / spacing) }, (_, peg) => {
        const { x, y } = pointAt(RADIUS.pegs, (peg + 0.5) * spacing);
        return <Circle key={peg} cx={x} cy={y} r={2} fill={colors.brand.fill} />;
      })}
    </Svg>
  );
}

/** Marks the current turn, and is flicked aside by each peg that passes. */
function Pointer({ angle, spacing }: { angle: Animated.Value; spacing: number }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const rotate = useMemo(
    () =>
      Animated.modulo(angle, spacing).interpolate({
        inputRange: [0, 0.15, 0.65, 0.85, 1].map((part) => part * spacing),
        outputRange: ['0deg', '0deg', '22deg', '0deg', '0deg'],
      }),
    [angle, spacing],
  );
  return (
    <Animated.View style={[styles.pointer, { transform: [{ rotate }] }]}>
      <Svg width={36} height={48} viewBox="-18 -24 36 48">
        <Path d={POINTER} fill={colors.text} stroke={colors.surface} strokeWidth={2.5} />
      </Svg>
    </Animated.View>
  );
}

interface ChoreWheelProps {
  chore: Chore;
  away: readonly AwaySpan[];
  /** Fills the hub, which does not turn. */
  children: ReactNode;
}

/** Give it a new `key` for another chore or order: it turns only between seats of one wheel. */
export function ChoreWheel({ chore, away, children }: ChoreWheelProps): ReactElement {
  const styles = useStyles(createStyles);
  const { nameOf } = useHouse();
  const { width, height } = useWindowDimensions();
  const side = Math.min(WHEEL_UNITS, width - 80, Math.max(height * 0.38, 216));
  const scale = side / WHEEL_UNITS;
  const angle = useWheelAngle(chore);
  const [turned, upright] = useMemo(() => {
    const upTo = (full: string): Animated.AnimatedInterpolation<string> =>
      angle.interpolate({ inputRange: [0, 360], outputRange: ['0deg', full] });
    return [upTo('-360deg'), upTo('360deg')];
  }, [angle]);

  const seats = seatsOf(chore, away);
  const spacing = pegSpacing(seats.length);
  const order = roundFrom(seats, chore.currentIndex)
    .map(({ userId, state }) => t(`chores.seat.${state}`, { name: nameOf(userId) }))
    .join(', ');

  return (
    <View style={[styles.stage, { width: side, height: side }]}>
      <View
        accessible
        role="img"
        aria-label={t('chores.wheel', { chore: chore.name, order: order || t('common.nobody') })}
        style={styles.face}
      >
        <Animated.View aria-hidden style={[styles.disc, { transform: [{ rotate: turned }] }]}>
          <Pegs spacing={spacing} />
          {seats.map((seat, index) => (
            <WheelSeat
              key={seat.userId}
              {...seat}
              index={index}
              seatCount={seats.length}
              scale={scale}
              upright={upright}
            />
          ))}
        </Animated.View>
        <Pointer angle={angle} spacing={spacing} />
      </View>
      <View style={{ width: RADIUS.hub * 2 * scale, height: RADIUS.hub * 2 * scale }}>
        {children}
      </View>
    </View>
  );
}

const createStyles = ({ colors, shadow }: Theme) =>
  StyleSheet.create({
    stage: {
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      marginTop: space.xs,
    },
    face: {
      position: 'absolute',
      inset: 0,
      alignItems: 'center',
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: colors.cardBorder,
      backgroundColor: colors.surface,
      boxShadow: shadow.floating,
    },
    // The corners of the turning square would otherwise cover the buttons around it.
    disc: { position: 'absolute', inset: 0, pointerEvents: 'none' },
    pointer: { position: 'absolute', top: -27 },
  });
