import {
  useNavigation,
  usePreventRemove,
  type NavigationProp,
  type ParamListBase,
} from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { confirm } from '../components/ui/confirm';
import { t } from '../locales';
import { goBack } from '../navigation/goBack';

/** The question alone, for a changed form in a sheet. */
export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: t('common.leaveTitle'),
    message: t('common.leaveMessage'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('common.keepEditing'),
    destructive: true,
  });
}

/**
 * Asks before a changed form is left. After a save, call the function that it returns: that goes
 * back, or wherever `go` leads, without asking.
 */
export function useLeaveGuard(dirty: boolean): (go?: () => void) => void {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const saved = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    if (saved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!dirty || Platform.OS !== 'web') return;
    const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [dirty]);

  return (go = () => goBack(navigation)) => {
    saved.current = true;
    go();
  };
}
