import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';
import { useAppNavigation } from '../../navigation';
import { space, useTheme } from '../../theme';
import { standingOf } from '../balances/netText';
import { Button } from '../ui/Button';
import { Figure } from '../ui/Figure';
import { Group } from '../ui/Group';
import type { IconName } from '../ui/Icon';
import { Label } from '../ui/Label';

const TONES = { unknown: 'muted', settled: undefined, isOwed: 'brand', owes: 'danger' } as const;

/** `netMinor` is undefined until the balances have loaded. */
export function BalanceCard({ netMinor }: { netMinor: number | undefined }): ReactElement {
  const { me, money } = useHouse();
  const navigation = useAppNavigation();
  const standing = netMinor === undefined ? 'unknown' : standingOf(netMinor);
  const figure = netMinor === undefined ? '–' : money(Math.abs(netMinor));
  const { cramped } = useTheme();
  const ifRoom = (icon: IconName): IconName | undefined => (cramped ? undefined : icon);
  const link = { compact: true, variant: 'plain', style: styles.link } as const;
  return (
    <Group>
      <View style={styles.summary}>
        <View accessible testID="my-balance" style={styles.figure}>
          <Label variant="smallStrong" tone="muted">
            {t(`expenses.balance.${standing}`)}
          </Label>
          <Figure text={figure} tone={TONES[standing]} />
        </View>
        <Button
          compact
          variant={netMinor ? 'filled' : 'tinted'}
          label={t('expenses.balance.settleUp')}
          onPress={() => navigation.navigate('Balances')}
        />
      </View>
      <View style={styles.links}>
        <Button
          {...link}
          icon={ifRoom('help-circle-outline')}
          label={t('expenses.balance.why')}
          spokenLabel={t('expenses.balance.whySpoken')}
          onPress={() => navigation.navigate('Statement', { userId: me.userId })}
        />
        <Button
          {...link}
          icon={ifRoom('time-outline')}
          label={t('expenses.balance.history')}
          onPress={() => navigation.navigate('History')}
        />
        <Button
          {...link}
          icon={ifRoom('stats-chart-outline')}
          label={t('expenses.balance.stats')}
          onPress={() => navigation.navigate('Stats')}
        />
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  figure: { maxWidth: '100%' },
  links: { flexDirection: 'row', flexWrap: 'wrap' },
  link: { flexGrow: 1, outlineOffset: -2 },
});
