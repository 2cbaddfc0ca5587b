import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEntitlement } from '../../api/premiumApi';
import { formatMoment, t } from '../../locales';
import { space, useStyles, useTheme, type Theme } from '../../theme';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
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
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { premium, expiresAt } = useEntitlement().data ?? {};
  const term = expiresAt
    ? t('premium.activeUntil', { date: formatMoment(expiresAt) })
    : t('premium.activeForGood');
  return (
    <Card flush>
      <View style={styles.heading}>
        <View aria-hidden style={styles.sparkles}>
          <Icon name="sparkles" size={112} color={colors.scrim} />
        </View>
        <Label variant="title" level={2} style={styles.onHeading}>
          {t(premium ? 'premium.activeHeadline' : 'premium.headline')}
        </Label>
        <Label style={styles.onHeading}>{premium ? term : t('premium.pitch')}</Label>
      </View>
      <View style={styles.benefits}>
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
      </View>
    </Card>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    heading: {
      gap: space.xs,
      paddingHorizontal: space.lg,
      paddingVertical: space.xl,
      overflow: 'hidden',
      backgroundColor: colors.primary,
    },
    onHeading: { color: colors.onPrimary },
    sparkles: { position: 'absolute', top: -space.sm, right: -space.sm, opacity: 0.3 },
    benefits: { gap: space.md, padding: space.lg },
    benefit: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    text: { flex: 1 },
  });
