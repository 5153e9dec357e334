import { VirtualIdScreen } from '../../../features/locks/screens/virtual-id-screen';
import { withActiveProfile } from '../../../features/profiles/components/with-active-profile';

export default withActiveProfile(VirtualIdScreen);
