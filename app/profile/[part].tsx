export { ProfilePartScreen as default } from '../../src/components/profile/ProfilePartScreen';
