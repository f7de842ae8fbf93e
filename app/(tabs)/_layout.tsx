export { TabsLayout as default } from '../../src/components/layout/TabsLayout';
