export { RegisterScreen as default } from '../../../features/registration/screens/register-screen';
