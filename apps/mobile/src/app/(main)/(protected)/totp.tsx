import { withActiveProfile } from '../../../features/profiles/components/with-active-profile';
import { TotpScreen } from '../../../features/totp/screens/totp-screen';

export default withActiveProfile(TotpScreen);
