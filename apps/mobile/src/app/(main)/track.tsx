export { TrackScreen as default } from '../../features/requests/screens/track-screen';
