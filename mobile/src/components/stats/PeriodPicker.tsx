import type { StatsPeriod } from '@evenhouse/core/contracts/stats';
import { shiftMonth } from '@evenhouse/core/stats/months';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../locales';
import { space } from '../../theme';
import { IconButton } from '../ui/IconButton';
import { Label } from '../ui/Label';
import { Segmented } from '../ui/Segmented';
import { periodName } from './statsLook';

const LENGTHS = [1, 3, 6, 12];

interface PeriodPickerProps {
  value: StatsPeriod;
  thisMonth: string;
  onChange: (period: StatsPeriod) => void;
}

export function PeriodPicker({ value, thisMonth, onChange }: PeriodPickerProps): ReactElement {
  const move = (direction: 1 | -1): void => {
    const to = shiftMonth(value.to, direction * value.months);
    onChange({ ...value, to: to > thisMonth ? thisMonth : to });
  };
  return (
    <View style={styles.picker}>
      <Segmented
        hideLabel
        label={t('stats.period')}
        options={LENGTHS.map((count) => ({
          value: count,
          label: t('stats.monthsShort', { count }),
        }))}
        value={value.months}
        onChange={(months) => onChange({ ...value, months })}
      />
      <View style={styles.stepper}>
        <IconButton icon="chevron-back" label={t('stats.earlier')} onPress={() => move(-1)} />
        <Label variant="strong" align="center" aria-live="polite" style={styles.name}>
          {periodName(value)}
        </Label>
        <IconButton
          icon="chevron-forward"
          label={t('stats.later')}
          disabled={value.to >= thisMonth}
          onPress={() => move(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.xs, marginBottom: -space.md },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
});
