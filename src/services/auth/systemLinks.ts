const GOOGLE_REDIRECT = /^[\w.-]+:\/+oauthredirect\b/;

/** Android hands Google's answer to the router too, which would cover the sign-in screen with "Nothing here". */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!GOOGLE_REDIRECT.test(path)) return path;
  return initial ? '/' : null;
}
