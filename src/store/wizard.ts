import { omit } from 'es-toolkit';
import { create } from 'zustand';
import type { Choices } from '../types/choices';

/** What the user has changed from the defaults, for each wizard that they have begun and not finished. */
export const useWizardStore = create<Record<string, Partial<Choices>>>(() => ({}));

export function rememberChoices(wizard: string, choices: Partial<Choices>): void {
  useWizardStore.setState((wizards) => ({ [wizard]: { ...wizards[wizard], ...choices } }));
}

export function forgetChoices(wizard: string): void {
  useWizardStore.setState((wizards) => omit(wizards, [wizard]), true);
}
