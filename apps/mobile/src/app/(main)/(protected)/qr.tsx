import { withActiveProfile } from '../../../features/profiles/components/with-active-profile';
import { ShowQrScreen } from '../../../features/qr/screens/show-qr-screen';

export default withActiveProfile(ShowQrScreen);
