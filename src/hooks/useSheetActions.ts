import { useTranslation } from 'react-i18next';
import { toast } from '../store/feedback';

interface SheetActions {
  /** For the Done button: keeps the sheet open while a field is invalid. */
  submitSheet: () => Promise<void>;
  /** For the close button and Android's back button: always closes, and reports a discarded invalid value. */
  dismissSheet: () => Promise<void>;
}

/** Close handlers for a sheet that saves on each keystroke. `saveFields` resolves to false if a field is invalid. */
export function useSheetActions(saveFields: () => Promise<boolean>, closeSheet: () => void): SheetActions {
  const { t } = useTranslation('editor');
  return {
    async submitSheet() {
      if (await saveFields()) closeSheet();
    },
    async dismissSheet() {
      if (!(await saveFields())) toast(t('invalidFieldDiscarded'));
      closeSheet();
    },
  };
}
