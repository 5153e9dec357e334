import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import QrCode from 'lucide-react-native/icons/qr-code';
import Share2 from 'lucide-react-native/icons/share-2';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TileGrid } from '../../../shared/components/tile-grid';

const ACTIONS = [
  { name: 'qr', icon: QrCode },
  { name: 'totp', icon: Timer },
  { name: 'locks', icon: Lock },
  { name: 'share', icon: Share2 },
] as const;

export function ProfileActions(): ReactElement {
  const { t } = useTranslation();
  const tiles = ACTIONS.map(({ name, icon }) => ({
    icon,
    label: t(`profiles.actions.${name}`),
    onPress: () => router.navigate(`/${name}`),
  }));
  return <TileGrid variant="action" tiles={tiles} />;
}
