export { ConsentScreen as default } from '../src/components/auth/ConsentScreen';
