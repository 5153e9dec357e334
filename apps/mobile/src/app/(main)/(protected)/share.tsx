import { withActiveProfile } from '../../../features/profiles/components/with-active-profile';
import { ShareScreen } from '../../../features/share/screens/share-screen';

export default withActiveProfile(ShareScreen);
