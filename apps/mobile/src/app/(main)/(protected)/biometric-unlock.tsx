import { BiometricUnlockScreen } from '../../../features/app-lock/screens/biometric-unlock-screen';
import { withActiveProfile } from '../../../features/profiles/components/with-active-profile';

export default withActiveProfile(BiometricUnlockScreen);
