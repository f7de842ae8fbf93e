export { UnsentScreen as default } from '../../src/components/settings/UnsentScreen';
