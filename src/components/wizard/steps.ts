import type { Choices, DocumentType } from '../../types/choices';

export type Step = 'sections' | 'positioning' | 'language' | 'theme' | 'confirm';

export const STEPS: Record<DocumentType, Step[]> = {
  cv: ['sections', 'positioning', 'language', 'theme', 'confirm'],
  letter: ['positioning', 'language', 'theme', 'confirm'],
};

export interface StepProps {
  choices: Choices;
  onChoose: (choices: Partial<Choices>) => void;
}
