import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { errorMessage } from '../../services/errorMessage';

export interface ToastOptions {
  message: string;
  /** Adds an "Undo" button. If it rejects, the reason is shown. */
  undo?: () => unknown;
  /** A button other than "Undo". */
  action?: { label: string; onPress: () => unknown };
}

interface Toasts {
  current: (ToastOptions & { id: number }) | null;
  /** The height of Home's tab bar and banner while they show, which a toast must clear. */
  dockHeight: number;
}

export const useToasts = create<Toasts>(() => ({ current: null, dockHeight: 0 }));

let lastId = 0;

export function toast(options: ToastOptions): void {
  useToasts.setState({ current: { ...options, id: ++lastId } });
  AccessibilityInfo.announceForAccessibility(options.message);
}

/** For a failed action that has no form to show its error in. */
export function toastError(error: unknown): void {
  toast({ message: errorMessage(error) });
}

export function dismissToast(): void {
  useToasts.setState({ current: null });
}
