import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useAbsences, useChores } from '../../api/choresApi';
import { ChoreBoard } from '../../components/chores/ChoreBoard';
import { TabScreen } from '../../components/home/TabScreen';
import { PermissionRow } from '../../components/notifications/PermissionRow';
import { HeaderButton } from '../../components/ui/HeaderButton';
import { IconButton } from '../../components/ui/IconButton';
import { Loaded } from '../../components/ui/Loaded';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { useHouse } from '../../hooks/useHouse';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { t } from '../../locales';
import { useAppNavigation, useParams, type TabParams } from '../../navigation';
import { space } from '../../theme';

export function ChoresScreen(): ReactElement {
  const navigation = useAppNavigation();
  const tab = useNavigation<NavigationProp<TabParams, 'Chores'>>();
  const chosenId = useParams<'Chores'>()?.choreId;
  const { isAdmin } = useHouse();
  const chores = useChores();
  const absences = useAbsences();
  const still = useReducedMotion();
  const scroll = useRef<ScrollView>(null);

  const showOnWheel = (choreId: string): void => {
    tab.setParams({ choreId });
    scroll.current?.scrollTo({ y: 0, animated: !still });
  };

  // Adding is rare, and a floating button would cover a row's Done.
  const actions = (
    <View style={styles.actions}>
      <HeaderButton
        icon="airplane-outline"
        label={t('chores.away.action')}
        onPress={() => navigation.navigate('Away')}
      />
      {isAdmin && (
        <IconButton
          icon="add"
          variant="filled"
          label={t('chores.add')}
          onPress={() => navigation.navigate('ChoreEditor')}
        />
      )}
    </View>
  );

  return (
    <TabScreen title={t('common.tabs.Chores')} action={actions}>
      <ScrollBody
        scrollRef={scroll}
        onRefresh={() => Promise.all([chores.refetch(), absences.refetch()])}
      >
        <Loaded query={chores}>
          {({ items }) => <ChoreBoard chores={items} chosenId={chosenId} onChoose={showOnWheel} />}
        </Loaded>
        <PermissionRow />
      </ScrollBody>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
