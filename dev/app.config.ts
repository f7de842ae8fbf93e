import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { expoConfig } from '../app.config';
import { PROJECT_ID } from './addresses';
import { STAND_IN_PROVIDER } from './standInProvider';

const { MODEL_URL, MODEL_PROVIDER } = process.env;

export default (): ExpoConfig =>
  expoConfig(
    {
      APPLICATION_ID: 'com.example.lapel',
      FIREBASE_API_KEY: 'demo-key',
      FIREBASE_PROJECT_ID: PROJECT_ID,
      FIREBASE_APP_ID: 'demo-app',
      MODEL_PROVIDER: MODEL_URL ? MODEL_PROVIDER || new URL(MODEL_URL).host : STAND_IN_PROVIDER,
      SUPPORT_EMAIL: 'support@example.com',
    },
    '../assets',
  );
