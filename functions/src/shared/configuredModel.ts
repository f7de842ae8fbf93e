import { createModel, type Model } from '../model/client';
import { requireSettings } from './settings';

export function configuredModel(): Model {
  const settings = requireSettings('MODEL_URL', 'MODEL_KEY', 'MODEL_NAME');
  return createModel({ url: settings.MODEL_URL, key: settings.MODEL_KEY, name: settings.MODEL_NAME });
}
