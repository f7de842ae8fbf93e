import { EMULATOR_ENV } from './addresses';

// Imported before the Admin SDK starts, which reads its addresses once.
Object.assign(process.env, EMULATOR_ENV);
