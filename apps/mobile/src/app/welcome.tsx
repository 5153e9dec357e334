export { WelcomeScreen as default } from '../features/language/screens/welcome-screen';
