import { Camera } from 'expo-camera';
import CameraIcon from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/button';
import { Header } from '../../../shared/components/header';
import { Screen } from '../../../shared/components/screen';
import { ScreenMessage } from '../../../shared/components/screen-message';
import { usePermission } from '../../../shared/runtime/use-permission';
import { Viewfinder } from '../components/viewfinder';
import { useImageScan } from '../lib/use-image-scan';
import { useTrustedKeyDownload } from '../lib/use-trusted-keys';
import { ScanResultScreen } from './scan-result-screen';

const CAMERA_PERMISSION = {
  name: 'camera',
  get: Camera.getCameraPermissionsAsync,
  request: Camera.requestCameraPermissionsAsync,
};
const MAX_KEY_AGE_MS = 60_000;

export function ScanScreen(): ReactElement {
  const { t } = useTranslation();
  const permission = usePermission(CAMERA_PERMISSION);
  // The payload lives in this state only; nothing that is scanned is stored.
  const [qrPayload, setQrPayload] = useState<string>();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const pickImage = useImageScan(setQrPayload);
  useTrustedKeyDownload(MAX_KEY_AGE_MS);

  if (qrPayload !== undefined)
    return <ScanResultScreen qrPayload={qrPayload} onScanAgain={() => setQrPayload(undefined)} />;
  if (permission.status === 'granted' && !hasCameraFailed) {
    return (
      <Viewfinder
        onScan={(scannedPayload) => setQrPayload((current) => current ?? scannedPayload)}
        onPickImage={pickImage}
        onCameraError={() => setHasCameraFailed(true)}
      />
    );
  }

  const pickImageButton = <Button variant="link" label={t('scan.pickImage')} onPress={pickImage} />;
  return (
    <Screen header={<Header title={t('scan.title')} />}>
      {permission.status === 'notAsked' ? (
        <ScreenMessage icon={CameraIcon} title={t('scan.permissionTitle')} body={t('scan.permissionBody')}>
          <Button label={t('scan.allow')} onPress={permission.request} />
          {pickImageButton}
        </ScreenMessage>
      ) : null}
      {permission.status === 'denied' ? (
        <ScreenMessage
          icon={CameraOff}
          tone="warning"
          title={t('scan.deniedTitle')}
          body={t('scan.deniedBody')}
        >
          {permission.canAskAgain ? <Button label={t('scan.allow')} onPress={permission.request} /> : null}
          <Button
            variant={permission.canAskAgain ? 'soft' : 'primary'}
            label={t('common.openSettings')}
            onPress={permission.openSettings}
          />
          {pickImageButton}
        </ScreenMessage>
      ) : null}
      {permission.status === 'granted' ? (
        <ScreenMessage
          icon={CameraOff}
          tone="danger"
          title={t('scan.cameraFailedTitle')}
          body={t('scan.cameraFailedBody')}
        >
          <Button label={t('common.retry')} onPress={() => setHasCameraFailed(false)} />
          {pickImageButton}
        </ScreenMessage>
      ) : null}
    </Screen>
  );
}
