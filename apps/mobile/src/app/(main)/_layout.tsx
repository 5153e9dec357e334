export { MainLayout as default } from '../../features/shell/components/main-layout';

// A deep link opens on top of the tabs, so that Back leads to Home.
export const unstable_settings = { anchor: '(tabs)' };
