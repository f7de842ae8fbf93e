export { EditJobScreen as default } from '../../src/components/addJob/EditJobScreen';
