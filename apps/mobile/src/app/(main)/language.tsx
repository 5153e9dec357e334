export { LanguageScreen as default } from '../../features/language/screens/language-screen';
