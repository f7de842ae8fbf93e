import Constants from 'expo-constants';

export interface AppConfig {
  firebase: { apiKey: string; projectId: string; appId: string };
  functionsRegion: string;
  /** Who runs the model, as the consent screen names them. */
  modelProvider: string;
  supportEmail: string;
  /** Google sign-in is offered on each platform that has a client id. */
  google: { web?: string; ios?: string; android?: string };
  sentryDsn?: string;
}

/** app.config.ts puts the settings here, and stops the build where one is missing. */
export function readAppConfig(): AppConfig {
  return Constants.expoConfig?.extra?.lapel as AppConfig;
}
