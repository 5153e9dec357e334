export { ProtectedLayout as default } from '../../../features/app-lock/components/protected-layout';
