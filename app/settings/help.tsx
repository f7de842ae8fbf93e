export { HelpScreen as default } from '../../src/components/settings/HelpScreen';
