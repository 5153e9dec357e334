export { ProfilesScreen as default } from '../../../features/profiles/screens/profiles-screen';
