import { router } from 'expo-router';
import IdCard from 'lucide-react-native/icons/id-card';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../shared/components/text';
import { TileGrid, type Tile } from '../../../shared/components/tile-grid';
import { AppError } from '../../../shared/lib/app-error';
import { SERVICE_ICONS, type ServiceId } from '../../../shared/lib/service-icons';
import { getGuestRoute, getHolderRoute } from '../../../shared/lib/service-routes';
import { useIsOnline } from '../../../shared/runtime/runtime-context';
import { useToast } from '../../../shared/runtime/use-toast';
import { useOpenProfile } from '../../profiles/lib/use-open-profile';
import { AudienceSheet } from './audience-sheet';
import { QrChoiceSheet } from './qr-choice-sheet';

const SERVICES_BEFORE_QR: ServiceId[] = ['document', 'reprint', 'addressUpdate', 'ekyc'];
const SERVICES_AFTER_QR: ServiceId[] = ['verifyNumber', 'verifyContact', 'retrieve', 'addressLetter'];
const PROTECTION_SERVICES: ServiceId[] = ['virtualId', 'lockNumber', 'unlockNumber'];

export function Dashboard({ hasProfiles }: { hasProfiles: boolean }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { showError } = useToast();
  const openProfile = useOpenProfile();
  const [selectedServiceId, setSelectedServiceId] = useState<ServiceId>();
  const [isQrChoiceOpen, setIsQrChoiceOpen] = useState(false);

  function openService(serviceId: ServiceId, profileId?: string): void {
    const holderRoute = getHolderRoute(serviceId);
    setSelectedServiceId(undefined);
    if (profileId && holderRoute) openProfile(profileId, holderRoute);
    else router.navigate(getGuestRoute(serviceId));
  }

  function selectService(serviceId: ServiceId): void {
    if (!isOnline) showError(new AppError('offline', `serviceId=${serviceId} needs a network`));
    else if (hasProfiles && getHolderRoute(serviceId)) setSelectedServiceId(serviceId);
    else openService(serviceId);
  }

  function buildServiceTile(serviceId: ServiceId): Tile {
    return {
      icon: SERVICE_ICONS[serviceId],
      label: t(`services.titles.${serviceId}`),
      onPress: () => selectService(serviceId),
    };
  }

  const qrTile = {
    icon: QrCode,
    label: t('home.qr'),
    onPress: () => (hasProfiles ? setIsQrChoiceOpen(true) : router.navigate('/scan')),
  };
  const shortcutTiles = [
    { icon: ListChecks, label: t('home.requestStatus'), onPress: () => router.navigate('/requests') },
    { icon: IdCard, label: t('home.myIdentity'), onPress: () => router.navigate('/identity') },
    { icon: MapPin, label: t('centres.title'), onPress: () => router.navigate('/centres') },
  ];

  return (
    <View className="gap-4">
      <Text role="heading" variant="heading">
        {t('home.services')}
      </Text>
      <TileGrid
        variant="service"
        tiles={[
          ...SERVICES_BEFORE_QR.map(buildServiceTile),
          qrTile,
          ...SERVICES_AFTER_QR.map(buildServiceTile),
        ]}
      />
      <View className="h-px bg-border" />
      <TileGrid variant="service" tiles={shortcutTiles} />
      <Text role="heading" variant="heading" className="pt-2">
        {t('home.safety')}
      </Text>
      <TileGrid variant="service" tiles={PROTECTION_SERVICES.map(buildServiceTile)} />
      {selectedServiceId ? (
        <AudienceSheet
          onSelect={(profileId) => openService(selectedServiceId, profileId)}
          onClose={() => setSelectedServiceId(undefined)}
        />
      ) : null}
      {isQrChoiceOpen ? <QrChoiceSheet onClose={() => setIsQrChoiceOpen(false)} /> : null}
    </View>
  );
}
