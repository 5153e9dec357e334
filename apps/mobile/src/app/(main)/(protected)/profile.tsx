import { withActiveProfile } from '../../../features/profiles/components/with-active-profile';
import { ProfileDetailScreen } from '../../../features/profiles/screens/profile-detail-screen';

export default withActiveProfile(ProfileDetailScreen);
