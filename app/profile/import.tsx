export { ImportCvScreen as default } from '../../src/components/cvImport/ImportCvScreen';
