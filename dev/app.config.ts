import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { expoConfig } from '../app.config';
import { PROJECT_ID } from './addresses';
import { STAND_IN_PROVIDER } from './standInProvider';

function getModelProvider(): string {
  const modelUrl = process.env.MODEL_URL;
  if (!modelUrl) return STAND_IN_PROVIDER;
  return process.env.MODEL_PROVIDER || new URL(modelUrl).host;
}

export default (): ExpoConfig =>
  expoConfig(
    {
      APPLICATION_ID: 'com.example.lapel',
      FIREBASE_API_KEY: 'demo-key',
      FIREBASE_PROJECT_ID: PROJECT_ID,
      FIREBASE_APP_ID: 'demo-app',
      MODEL_PROVIDER: getModelProvider(),
      SUPPORT_EMAIL: 'support@example.com',
    },
    '../assets',
  );
