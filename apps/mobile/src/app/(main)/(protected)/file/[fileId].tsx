export { SavedFileScreen as default } from '../../../../features/files/screens/saved-file-screen';
