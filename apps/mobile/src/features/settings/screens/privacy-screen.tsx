import EyeOff from 'lucide-react-native/icons/eye-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Header } from '../../../shared/components/header';
import { Row } from '../../../shared/components/row';
import { Screen } from '../../../shared/components/screen';

const TOPICS = [
  { name: 'device', icon: Smartphone },
  { name: 'server', icon: Server },
  { name: 'tracking', icon: EyeOff },
  { name: 'files', icon: Hourglass },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('settings.privacy')} />}>
      <View>
        {TOPICS.map(({ name, icon }) => (
          <Row key={name} icon={icon} title={t(`privacy.${name}Title`)} meta={t(`privacy.${name}Body`)} />
        ))}
      </View>
    </Screen>
  );
}
