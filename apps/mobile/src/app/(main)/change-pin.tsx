export { ChangePinScreen as default } from '../../features/app-lock/screens/change-pin-screen';
