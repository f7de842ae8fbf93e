export { WizardScreen as default } from '../src/components/wizard/WizardScreen';
