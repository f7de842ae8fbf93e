export { NotFound as default } from '../src/components/shared/NotFound';
