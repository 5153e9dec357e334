export { RootLayout as default } from '../features/shell/components/root-layout';
export { CrashScreen as ErrorBoundary } from '../features/shell/screens/crash-screen';
