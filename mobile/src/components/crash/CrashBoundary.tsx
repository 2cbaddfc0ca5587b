import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../locales';
import { reportCrash } from '../../services/crashReports';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

interface CrashBoundaryProps {
  children: ReactNode;
  /** Runs before the children are drawn again. */
  onRetry?: () => void;
}

/** Reports an error that broke its children, and shows an error screen with a retry in their place. */
export class CrashBoundary extends Component<CrashBoundaryProps, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: Error): void {
    reportCrash(error);
  }

  private readonly retry = (): void => {
    this.props.onRetry?.();
    this.setState({ crashed: false });
  };

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen title={t('common.appName')}>
        <View style={styles.middle}>
          <EmptyState
            icon="construct-outline"
            tone="warning"
            title={t('settings.crash.title')}
            message={t('settings.crash.message')}
            action={{ label: t('common.retry'), onPress: this.retry }}
          />
        </View>
      </Screen>
    );
  }
}

const styles = StyleSheet.create({ middle: { flex: 1, justifyContent: 'center' } });
