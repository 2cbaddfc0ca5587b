import { useEffect, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { useQuestion } from './confirm';
import { ConfirmDialog } from './ConfirmDialog';
import { useToasts } from './toast';
import { ToastBar } from './ToastBar';

const useLayers = create<{ ids: string[] }>(() => ({ ids: [] }));

function useIsTopLayer(): boolean {
  const id = useId();
  useEffect(() => {
    useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return useLayers(({ ids }) => ids.at(-1) === id);
}

/**
 * Draws what `toast` and `confirm` ask for. The app has one and so has each open sheet, because
 * nothing outside a phone's modal can show above it. Only the newest draws.
 */
export function Overlays(): ReactElement | null {
  const toast = useToasts((toasts) => toasts.current);
  const question = useQuestion((questions) => questions.current);
  if (!useIsTopLayer()) return null;
  return (
    <>
      <View role="status" style={[StyleSheet.absoluteFill, styles.toasts]}>
        {toast && <ToastBar key={toast.id} {...toast} />}
      </View>
      {question && <ConfirmDialog {...question} />}
    </>
  );
}

const styles = StyleSheet.create({ toasts: { alignItems: 'center', pointerEvents: 'box-none' } });
