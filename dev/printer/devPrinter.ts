// Phones print for real.
export { systemPrinter as devPrinter } from '../../src/services/pdf/systemPrinter';
