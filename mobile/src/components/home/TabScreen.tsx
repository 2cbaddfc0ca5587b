import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SyncStatus } from '../sync/SyncStatus';
import { Backdrop } from '../ui/Backdrop';
import { HomeHeader, type HomeHeaderProps } from './HomeHeader';

interface TabScreenProps extends HomeHeaderProps {
  /** A `ScreenList` or a `ScrollBody`. Anything else keeps clear of `useBottomSpace()` itself. */
  children: ReactNode;
}

/** The shell of each of Home's tabs. */
export function TabScreen({ children, ...header }: TabScreenProps): ReactElement {
  return (
    <Backdrop>
      <HomeHeader {...header} />
      <SyncStatus />
      <View style={styles.body}>{children}</View>
    </Backdrop>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
