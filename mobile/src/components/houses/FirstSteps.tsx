import type { ReactElement } from 'react';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';
import { useAppNavigation } from '../../navigation';
import { Group } from '../ui/Group';
import { Row } from '../ui/Row';

/** What to do first, for a house that has no expenses yet. */
export function FirstSteps(): ReactElement {
  const { navigate, popTo } = useAppNavigation();
  const { activeMembers, isAdmin } = useHouse();
  const count = activeMembers.length;
  return (
    <Group label={t('houses.firstSteps.label')}>
      <Row
        icon={count > 1 ? 'checkmark' : 'person-add-outline'}
        title={t('houses.firstSteps.invite')}
        subtitle={
          count > 1 ? t('houses.memberCount', { count }) : t('houses.firstSteps.inviteHint')
        }
        onPress={() => navigate('HouseInfo')}
      />
      <Row
        icon="wallet-outline"
        title={t('houses.firstSteps.expense')}
        onPress={() => navigate('ExpenseEditor')}
      />
      {isAdmin && (
        <Row
          icon="sync"
          tone="info"
          title={t('houses.firstSteps.chores')}
          onPress={() => popTo('Home', { screen: 'Chores' })}
        />
      )}
      <Row
        icon="receipt-outline"
        tone="warning"
        title={t('houses.firstSteps.bills')}
        onPress={() => popTo('Home', { screen: 'Bills' })}
      />
      {isAdmin && (
        <Row
          icon="download-outline"
          tone="neutral"
          title={t('houses.info.import')}
          subtitle={t('houses.firstSteps.importHint')}
          onPress={() => navigate('Import')}
        />
      )}
    </Group>
  );
}
