import { CameraView } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { Button, IconButton } from '../../../shared/components/button';
import { Header } from '../../../shared/components/header';
import { Text } from '../../../shared/components/text';
import { BRAND_COLORS } from '../../../shared/theme/colors';

const CORNER_PATH =
  'M1 18V9a8 8 0 0 1 8-8h9M82 1h9a8 8 0 0 1 8 8v9M99 82v9a8 8 0 0 1-8 8h-9M18 99H9a8 8 0 0 1-8-8v-9';

interface ViewfinderProps {
  onScan: (qrPayload: string) => void;
  onPickImage: () => void;
  onCameraError: () => void;
}

export function Viewfinder({ onScan, onPickImage, onCameraError }: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const frameSize = Math.min(width - 56, height * 0.5);

  const torchButton = (
    <IconButton
      icon={isTorchOn ? Flashlight : FlashlightOff}
      color={isTorchOn ? 'seal' : 'white'}
      label={t('scan.torch')}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );
  return (
    <View className="flex-1 bg-black">
      {useIsFocused() ? (
        <>
          <StatusBar style="light" />
          <CameraView
            style={StyleSheet.absoluteFill}
            enableTorch={isTorchOn}
            barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
            onBarcodeScanned={({ data }) => onScan(data)}
            onMountError={onCameraError}
          />
        </>
      ) : null}
      <View className="bg-black/70 pb-2" style={{ paddingTop: top + 6 }}>
        <Header title={t('scan.title')} color="white" action={torchButton} />
      </View>
      <View className="flex-1 items-center justify-center">
        <Svg aria-hidden viewBox="0 0 100 100" width={frameSize} height={frameSize}>
          <Path
            d={CORNER_PATH}
            fill="none"
            stroke={BRAND_COLORS.seal}
            strokeWidth={1.6}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <View className="items-center gap-4 bg-black/70 px-5 pt-5" style={{ paddingBottom: bottom + 20 }}>
        <Text weight="medium" color="white" isCentered className="max-w-full">
          {t('scan.aim')}
        </Text>
        <Button variant="onCard" icon={ImageIcon} label={t('scan.pickImage')} onPress={onPickImage} />
      </View>
    </View>
  );
}
