import { router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '../../../shared/components/row';
import { Sheet } from '../../../shared/components/sheet';

export function QrChoiceSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();

  function openRoute(route: string): void {
    onClose();
    router.navigate(route);
  }

  return (
    <Sheet title={t('home.qr')} onClose={onClose}>
      <View>
        <Row
          icon={QrCode}
          title={t('profiles.actions.qr')}
          meta={t('qr.showHint')}
          onPress={() => openRoute('/qr')}
        />
        <Row
          icon={ScanLine}
          title={t('scan.title')}
          meta={t('qr.scanHint')}
          onPress={() => openRoute('/scan')}
        />
      </View>
    </Sheet>
  );
}
