import { scanFromURLAsync } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useTranslation } from 'react-i18next';
import { playHaptic } from '../../../shared/lib/haptics';
import { useRuntime } from '../../../shared/runtime/runtime-context';
import { useToastAction } from '../../../shared/runtime/use-toast';

/** Returns a function that opens the system picker, which needs no permission, and reads the picture's code. */
export function useImageScan(onScan: (qrPayload: string) => void): () => void {
  const { t } = useTranslation();
  const { device, session } = useRuntime();
  return useToastAction(async () => {
    const image = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
    if (!image) return;
    const [code] = await scanFromURLAsync(image.uri, ['qr']).finally(() =>
      device.deletePickedImage(image.uri),
    );
    if (code) return onScan(code.data);
    playHaptic('failure');
    session.setState({ toast: { message: t('scan.noCodeInImage'), tone: 'danger' } });
  }).run;
}
