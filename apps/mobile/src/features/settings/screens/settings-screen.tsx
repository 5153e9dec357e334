import Constants from 'expo-constants';
import { router } from 'expo-router';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import KeyRound from 'lucide-react-native/icons/key-round';
import Languages from 'lucide-react-native/icons/languages';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TabHeader } from '../../../shared/components/header';
import { Row } from '../../../shared/components/row';
import { Screen } from '../../../shared/components/screen';
import { AppMark } from '../../../shared/components/seal';
import { SegmentedControl } from '../../../shared/components/segmented-control';
import { Text } from '../../../shared/components/text';
import { activateLanguage } from '../../../shared/i18n/i18n';
import { useLanguage } from '../../../shared/i18n/use-language';
import { usePinState, useRuntime, useStoredData } from '../../../shared/runtime/runtime-context';
import { useToastAction } from '../../../shared/runtime/use-toast';
import type { ThemePreference } from '../../../shared/storage/records';
import { DeleteAllSheet } from '../components/delete-all-sheet';
import { deleteAllData } from '../lib/delete-all-data';

const THEME_PREFERENCES: ThemePreference[] = ['system', 'light', 'dark'];

export function SettingsScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const runtime = useRuntime();
  const { nativeName } = useLanguage();
  const theme = useStoredData((data) => data.settings.theme);
  const pinRecord = usePinState(({ record }) => record);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const themeChange = useToastAction((preference: ThemePreference) =>
    runtime.store.updateSettings({ theme: preference }),
  );

  async function resetToFirstRun(): Promise<void> {
    await deleteAllData(runtime);
    await activateLanguage(i18n, 'en');
  }

  return (
    <Screen isTab header={<TabHeader title={t('settings.title')} />}>
      <SegmentedControl
        label={t('settings.theme')}
        isLabelVisible
        options={THEME_PREFERENCES}
        getOptionLabel={(preference) => t(`settings.themes.${preference}`)}
        value={theme}
        onChange={themeChange.run}
      />
      <View>
        <Row
          icon={Languages}
          title={t('settings.language')}
          meta={nativeName}
          onPress={() => router.navigate('/language')}
        />
        {pinRecord ? (
          <>
            <Row icon={KeyRound} title={t('pin.change')} onPress={() => router.navigate('/change-pin')} />
            <Row
              icon={FingerprintPattern}
              title={t('pin.biometricTitle')}
              meta={t(pinRecord.isBiometricUnlockEnabled ? 'settings.on' : 'settings.off')}
              onPress={() => router.navigate('/biometric-unlock')}
            />
          </>
        ) : null}
        <Row icon={ShieldCheck} title={t('settings.privacy')} onPress={() => router.navigate('/privacy')} />
        <Row
          icon={Trash2}
          color="danger"
          title={t('settings.deleteAll')}
          trailing={false}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </View>
      <View className="grow items-center justify-end gap-2">
        <AppMark size={40} />
        <Text variant="meta" color="muted" isCentered>
          {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
      </View>
      {isConfirmingDeletion ? (
        <DeleteAllSheet onDelete={resetToFirstRun} onClose={() => setIsConfirmingDeletion(false)} />
      ) : null}
    </Screen>
  );
}
