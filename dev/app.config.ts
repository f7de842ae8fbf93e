import 'tsx/cjs';
import { resolve } from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { expoConfig } from '../app.config';
import { PROJECT_ID } from './addresses';
import { STAND_IN_PROVIDER } from './standInProvider';

function getModelProvider(): string {
  const modelUrl = process.env.MODEL_URL;
  if (!modelUrl) return STAND_IN_PROVIDER;
  return process.env.MODEL_PROVIDER || new URL(modelUrl).host;
}

export default (): ExpoConfig => {
  const config = expoConfig(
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
  // Expo resolves `web.favicon` against the working directory, unlike the other asset paths.
  return { ...config, web: { ...config.web, favicon: resolve(__dirname, '../assets/favicon.png') } };
};
