import { HistoryScreen } from '../../../features/locks/screens/history-screen';
import { withActiveProfile } from '../../../features/profiles/components/with-active-profile';

export default withActiveProfile(HistoryScreen);
