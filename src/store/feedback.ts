import { create } from 'zustand';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface ToastAction {
  label: string;
  onPress: () => void;
}

interface Feedback {
  question: (Question & { answer: (confirmed: boolean) => void }) | null;
  toast: { id: number; message: string; action?: ToastAction } | null;
}

export const useFeedbackStore = create<Feedback>(() => ({ question: null, toast: null }));

/** Asks in a dialog, and resolves to whether the user confirmed. */
export function confirm(question: Question): Promise<boolean> {
  useFeedbackStore.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useFeedbackStore.setState({ question: null });
      resolve(confirmed);
    };
    useFeedbackStore.setState({ question: { ...question, answer } });
  });
}

export function toast(message: string, action?: ToastAction): void {
  useFeedbackStore.setState((state) => ({ toast: { id: (state.toast?.id ?? 0) + 1, message, action } }));
}

export function dismissToast(): void {
  useFeedbackStore.setState({ toast: null });
}
