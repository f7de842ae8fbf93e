export const LINK_INPUT = { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false } as const;
