import { CENTRE_STATES } from './centre-states';
import { LOCK_STATES } from './lock-states';
import { PROFILE_STATES } from './profile-states';
import { QR_STATES } from './qr-states';
import { REQUEST_STATES } from './request-states';
import { SERVICE_STATES } from './service-states';
import { SHELL_STATES } from './shell-states';

/** Every screen and sheet in each of its states. The screenshots and the layout tests both read this list. */
export const SCREEN_STATES = Object.entries({
  ...SHELL_STATES,
  ...PROFILE_STATES,
  ...SERVICE_STATES,
  ...REQUEST_STATES,
  ...CENTRE_STATES,
  ...LOCK_STATES,
  ...QR_STATES,
});
