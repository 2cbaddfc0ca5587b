import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEntitlement } from '../../api/premiumApi';
import { formatMoment, t } from '../../locales';
import { space } from '../../theme';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Label } from '../ui/Label';

const BENEFITS = [
  { name: 'stats', icon: 'bar-chart', tone: 'brand' },
  { name: 'share', icon: 'share-social', tone: 'info' },
  { name: 'photos', icon: 'camera', tone: 'warning' },
  { name: 'noAds', icon: 'eye-off', tone: 'danger' },
] as const;

/** What premium gives, under a heading that says whether the user has it. */
export function Benefits(): ReactElement {
  const { premium, expiresAt } = useEntitlement().data ?? {};
  const term = expiresAt
    ? t('premium.activeUntil', { date: formatMoment(expiresAt) })
    : t('premium.activeForGood');
  return (
    <>
      <View style={styles.heading}>
        <Label variant="display" level={2}>
          {t(premium ? 'premium.activeHeadline' : 'premium.headline')}
        </Label>
        <Label tone="muted">{premium ? term : t('premium.pitch')}</Label>
      </View>
      <Card>
        {BENEFITS.map(({ name, icon, tone }) => (
          <View key={name} style={styles.benefit}>
            <IconTile name={icon} tone={tone} />
            <View style={styles.text}>
              <Label variant="strong">{t(`premium.benefits.${name}.title`)}</Label>
              <Label variant="small" tone="muted">
                {t(`premium.benefits.${name}.text`)}
              </Label>
            </View>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.xs },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1 },
});
