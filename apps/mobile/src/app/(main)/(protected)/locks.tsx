import { LocksScreen } from '../../../features/locks/screens/locks-screen';
import { withActiveProfile } from '../../../features/profiles/components/with-active-profile';

export default withActiveProfile(LocksScreen);
