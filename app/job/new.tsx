export { AddJobScreen as default } from '../../src/components/addJob/AddJobScreen';
