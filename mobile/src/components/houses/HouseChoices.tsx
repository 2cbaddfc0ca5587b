import type { ListedHouse } from '@evenhouse/core/contracts/houses';
import { formatMoney } from '@evenhouse/core/money/formatMoney';
import type { ReactElement } from 'react';
import { useHouses } from '../../api/housesApi';
import { useBadges } from '../../hooks/useBadges';
import { currentLocale, t } from '../../locales';
import { useAppNavigation } from '../../navigation';
import { useCurrentHouse } from '../../stores/currentHouse';
import { Badge } from '../ui/Badge';
import { CheckMark } from '../ui/Checkbox';
import { EmptyState } from '../ui/EmptyState';
import { Group } from '../ui/Group';
import { Loaded } from '../ui/Loaded';
import { Row, type RowProps } from '../ui/Row';
import { useOpenHouse } from './useOpenHouse';

function balanceIn({ netMinor, currency }: ListedHouse): Partial<RowProps> {
  if (netMinor === 0) return {};
  return {
    value: formatMoney(Math.abs(netMinor), currency, currentLocale()),
    valueCaption: t(netMinor < 0 ? 'houses.picker.youOwe' : 'houses.picker.youAreOwed'),
    valueTone: netMinor < 0 ? 'danger' : 'brand',
  };
}

/** The user's houses, and the two ways to get another. */
export function HouseChoices({ onChosen }: { onChosen?: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const openHouse = useOpenHouse();
  const currentId = useCurrentHouse((current) => current.houseId);
  const { ofHouse } = useBadges();
  const choice = (go: () => void) => (): void => {
    onChosen?.();
    go();
  };

  const houseRow = (house: ListedHouse): ReactElement => (
    <Row
      key={house.id}
      icon="home"
      title={house.name}
      subtitle={t('houses.memberCount', { count: house.memberCount })}
      trailing={house.id === currentId ? <CheckMark checked /> : undefined}
      onPress={choice(() => openHouse(house))}
      {...balanceIn(house)}
    >
      {ofHouse(house.id) > 0 && (
        <Badge tone="info" label={t('houses.picker.unread', { count: ofHouse(house.id) })} />
      )}
    </Row>
  );

  return (
    <>
      <Loaded query={useHouses()}>
        {({ items }) =>
          items.length > 0 ? (
            <Group>{items.map(houseRow)}</Group>
          ) : (
            <EmptyState
              icon="home"
              title={t('houses.picker.emptyTitle')}
              message={t('houses.picker.empty')}
            />
          )
        }
      </Loaded>
      <Group>
        <Row
          icon="add"
          title={t('houses.picker.create')}
          subtitle={t('houses.picker.createHint')}
          onPress={choice(() => navigation.navigate('NewHouse'))}
        />
        <Row
          icon="key-outline"
          tone="info"
          title={t('houses.picker.join')}
          subtitle={t('houses.picker.joinHint')}
          onPress={choice(() => navigation.navigate('JoinHouse'))}
        />
      </Group>
    </>
  );
}
