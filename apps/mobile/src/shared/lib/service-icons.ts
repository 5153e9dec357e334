import BadgeCheck from 'lucide-react-native/icons/badge-check';
import FileDown from 'lucide-react-native/icons/file-down';
import FileLock from 'lucide-react-native/icons/file-lock';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailOpen from 'lucide-react-native/icons/mail-open';
import MapPinHouse from 'lucide-react-native/icons/map-pin-house';
import Printer from 'lucide-react-native/icons/printer';
import Search from 'lucide-react-native/icons/search';

export const SERVICE_ICONS = {
  document: FileDown,
  reprint: Printer,
  addressUpdate: MapPinHouse,
  ekyc: FileLock,
  verifyNumber: BadgeCheck,
  verifyContact: MailCheck,
  retrieve: Search,
  addressLetter: MailOpen,
  virtualId: KeyRound,
  lockNumber: Lock,
  unlockNumber: LockOpen,
};

export type ServiceId = keyof typeof SERVICE_ICONS;
