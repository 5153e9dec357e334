export { ServiceScreen as default } from '../../../features/services/screens/service-screen';
