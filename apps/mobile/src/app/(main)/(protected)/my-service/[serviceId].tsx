import { withActiveProfile } from '../../../../features/profiles/components/with-active-profile';
import { ServiceScreen } from '../../../../features/services/screens/service-screen';

export default withActiveProfile(ServiceScreen);
