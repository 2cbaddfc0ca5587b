import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHouse } from '../../hooks/useHouse';
import { formatPercent } from '../../locales';
import { useStyles, type Theme } from '../../theme';
import { Label } from '../ui/Label';
import { Touchable } from '../ui/Touchable';

interface LegendLineProps {
  name: string;
  color: string;
  minor: number;
  /** Its part of the whole, from 0 to 1. */
  part: number;
  caption?: string;
  selected?: boolean;
  onPress?: () => void;
}

export function LegendLine({ onPress, selected, ...line }: LegendLineProps): ReactElement {
  const styles = useStyles(createStyles);
  const { money } = useHouse();
  const content = (
    <>
      <View style={[styles.half, styles.named]}>
        <View style={[styles.swatch, { backgroundColor: line.color }]} />
        <View style={styles.name}>
          <Label variant="smallStrong">{line.name}</Label>
          {line.caption ? (
            <Label variant="caption" tone="muted" numeric>
              {line.caption}
            </Label>
          ) : null}
        </View>
      </View>
      <View style={styles.half}>
        <Label variant="smallStrong" numeric>
          {money(line.minor)}
        </Label>
        <Label variant="small" tone="muted" numeric align="right" style={styles.part}>
          {line.part > 0 ? formatPercent(line.part) : ''}
        </Label>
      </View>
    </>
  );
  if (!onPress) return <View style={styles.line}>{content}</View>;
  return (
    <Touchable
      role="checkbox"
      aria-checked={!!selected}
      onPress={onPress}
      style={[styles.line, styles.target, selected && styles.selected]}
    >
      {content}
    </Touchable>
  );
}

const createStyles = ({ colors, radius, size, space }: Theme) =>
  StyleSheet.create({
    line: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignContent: 'center',
      alignItems: 'center',
      justifyContent: 'flex-end',
      columnGap: space.sm,
      marginHorizontal: -space.sm,
      paddingHorizontal: space.sm,
      paddingVertical: 5,
      borderRadius: radius.sm,
    },
    target: { minHeight: size.target },
    selected: { backgroundColor: colors.neutral.soft },
    swatch: { width: 12, height: 12, borderRadius: 4 },
    half: { flexDirection: 'row', alignItems: 'center', gap: space.sm, maxWidth: '100%' },
    named: { flexGrow: 1 },
    name: { flexShrink: 1 },
    part: { minWidth: 38 },
  });
