import { phoneLanguage } from '../i18n';
import { forgetChoices, rememberChoices, useWizardStore } from '../store/wizard';
import { SECTION_KEYS, type Choices, type DocumentType } from '../types/choices';
import { useSettings } from './useSettings';

interface WizardChoices {
  choices: Choices;
  choose: (choices: Partial<Choices>) => void;
  /** The sections and the theme become the next application's defaults. */
  finish: () => void;
}

export function useWizardChoices(jobId: string, type: DocumentType): WizardChoices {
  const { settings, update } = useSettings();
  const wizard = `${jobId}/${type}`;
  const choices: Choices = {
    type,
    sections: type === 'cv' ? settings.lastSections : [...SECTION_KEYS],
    positioning: 'same_level',
    language: phoneLanguage(),
    theme: settings.lastTheme,
    ...useWizardStore((wizards) => wizards[wizard]),
  };
  return {
    choices,
    choose: (changed) => rememberChoices(wizard, changed),
    finish: () => {
      void update({ lastTheme: choices.theme, ...(type === 'cv' && { lastSections: choices.sections }) });
      forgetChoices(wizard);
    },
  };
}
