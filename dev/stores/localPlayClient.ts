import { androidpublisher, auth } from '@googleapis/androidpublisher';
import type { PlayClient } from '../../functions/src/purchases/googlePlay';

export function localPlayClient(url: string): PlayClient {
  const fixedToken = new auth.OAuth2({ credentials: { access_token: 'stand-in' } });
  return androidpublisher({ version: 'v3', rootUrl: url, auth: fixedToken });
}
