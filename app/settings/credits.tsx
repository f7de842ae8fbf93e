export { CreditsScreen as default } from '../../src/components/credits/CreditsScreen';
