import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../shared/components/button';
import { GradientCard } from '../../../shared/components/gradient-card';
import { Text } from '../../../shared/components/text';
import { BRAND_GRADIENT } from '../../../shared/theme/colors';

export function GuestCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <GradientCard gradient={BRAND_GRADIENT}>
      <View className="gap-1 p-5">
        <Text variant="heading" color="white">
          {t('home.guestTitle')}
        </Text>
        <Text variant="label" weight="regular" color="white">
          {t('home.guestBody')}
        </Text>
        <View className="items-start pt-4">
          <Button
            variant="onCard"
            icon={Plus}
            label={t('profiles.add')}
            onPress={() => router.navigate('/register')}
          />
        </View>
      </View>
    </GradientCard>
  );
}
