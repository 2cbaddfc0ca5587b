import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { Label } from '../../components/ui/Label';
import { Screen } from '../../components/ui/Screen';
import { t } from '../../locales';
import { space } from '../../theme';

const TOPICS = [
  ['account', 'person-outline'],
  ['houses', 'home-outline'],
  ['housemates', 'people-outline'],
  ['photos', 'image-outline'],
  ['device', 'phone-portrait-outline'],
  ['others', 'paper-plane-outline'],
  ['tracking', 'eye-off-outline'],
  ['deletion', 'trash-outline'],
] as const;

export function PrivacyScreen(): ReactElement {
  return (
    <Screen title={t('settings.privacy.title')}>
      <Label tone="muted">{t('settings.privacy.intro')}</Label>
      {TOPICS.map(([topic, icon]) => (
        <Card key={topic}>
          <View style={styles.heading}>
            <IconTile name={icon} size={36} />
            <Label variant="heading" level={2} style={styles.title}>
              {t(`settings.privacy.${topic}.title`)}
            </Label>
          </View>
          <Label selectable>{t(`settings.privacy.${topic}.body`)}</Label>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flex: 1 },
});
