import { create } from 'zustand';

export interface ConfirmOptions {
  title: string;
  message?: string;
  /** Names the action: "Delete expense", never "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface Question extends ConfirmOptions {
  answer: (confirmed: boolean) => void;
}

export const useQuestion = create<{ current: Question | null }>(() => ({ current: null }));

/** Asks in a dialog. A second question cancels the first. */
export function confirm(options: ConfirmOptions): Promise<boolean> {
  useQuestion.getState().current?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useQuestion.setState({ current: null });
      resolve(confirmed);
    };
    useQuestion.setState({ current: { ...options, answer } });
  });
}
