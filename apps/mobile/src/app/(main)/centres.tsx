export { CentresScreen as default } from '../../features/centres/screens/centres-screen';
