import type { ContentItem } from '@evenhouse/core/contracts/content';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatDay, t } from '../../locales';
import { copyText } from '../../services/clipboard';
import { space } from '../../theme';
import { Button } from '../ui/Button';
import { Group } from '../ui/Group';
import { Label } from '../ui/Label';
import { Row } from '../ui/Row';
import { ContentCard } from './ContentCard';

export function ContentDetails({ item }: { item: ContentItem }): ReactElement {
  const { howToClaim, code, validUntil, eventDate, place, body } = item;
  return (
    <>
      <ContentCard item={item} />
      {howToClaim && (
        <Group
          label={t('discover.howToClaim')}
          note={validUntil ? t('discover.validUntil', { date: formatDay(validUntil) }) : undefined}
        >
          <Label style={styles.claim}>{howToClaim}</Label>
          {code && (
            <Row
              icon="ticket-outline"
              title={code}
              subtitle={t('discover.code')}
              action={
                <Button
                  compact
                  variant="tinted"
                  label={t('common.copy')}
                  spokenLabel={t('discover.copyCode')}
                  onPress={() => copyText(code)}
                />
              }
            />
          )}
        </Group>
      )}
      {eventDate && (
        <Group>
          <Row
            icon="calendar-outline"
            tone="info"
            title={formatDay(eventDate, 'long')}
            subtitle={t('discover.when')}
          />
          {place && (
            <Row icon="location-outline" tone="info" title={place} subtitle={t('discover.where')} />
          )}
        </Group>
      )}
      {body?.split(/\n\s*\n/).map((paragraph, index) => (
        <Label key={index} selectable style={styles.paragraph}>
          {paragraph}
        </Label>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  claim: { padding: space.lg },
  paragraph: { paddingHorizontal: space.xs, lineHeight: 25 },
});
