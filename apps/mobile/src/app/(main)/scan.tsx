export { ScanScreen as default } from '../../features/qr/screens/scan-screen';
