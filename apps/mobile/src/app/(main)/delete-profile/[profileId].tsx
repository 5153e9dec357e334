export { DeleteProfileScreen as default } from '../../../features/app-lock/screens/delete-profile-screen';
