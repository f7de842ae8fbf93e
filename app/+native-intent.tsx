export { redirectSystemPath } from '../src/services/auth/systemLinks';
