import type { ReactElement } from 'react';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';
import { useAppNavigation } from '../../navigation';
import { EmptyState } from '../ui/EmptyState';
import { Group } from '../ui/Group';
import { Row } from '../ui/Row';
import { SUGGESTIONS } from './suggestions';

export function NoChores(): ReactElement {
  const navigation = useAppNavigation();
  const { isAdmin } = useHouse();
  return (
    <>
      <EmptyState
        icon="sync-outline"
        title={t('chores.emptyTitle')}
        message={t(isAdmin ? 'chores.emptyAdmin' : 'chores.emptyMember')}
      />
      {isAdmin && (
        <Group label={t('chores.suggestions.title')}>
          {SUGGESTIONS.map(({ key, icon, frequency }) => (
            <Row
              key={key}
              icon={icon}
              title={t(`chores.suggestions.${key}.name`)}
              subtitle={t(`chores.frequencies.${frequency}`)}
              onPress={() => navigation.navigate('ChoreEditor', { suggestion: key })}
            />
          ))}
        </Group>
      )}
    </>
  );
}
