import { openURL } from 'expo-linking';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../shared/components/button';
import { Chip } from '../../../shared/components/chip';
import { Text } from '../../../shared/components/text';
import { useToastAction } from '../../../shared/runtime/use-toast';
import { getDirectionsUrl, type ListedCentre } from '../lib/centres';

export function CentreRow({ centre }: { centre: ListedCentre }): ReactElement {
  const { t } = useTranslation();
  const directions = useToastAction(() => openURL(getDirectionsUrl(centre)));
  const { name, pin, distanceKm, services } = centre;
  const distance = distanceKm?.toFixed(distanceKm < 100 ? 1 : 0);
  return (
    <View className="flex-row items-center gap-3 border-b border-border py-3.5">
      <View accessible className="flex-1 gap-0.5">
        <Text weight="semibold" script="latin">
          {name}
        </Text>
        <Text variant="meta" color="muted">
          {distance ? `${t('centres.distance', { distance })} · ${pin}` : pin}
        </Text>
        <View className="flex-row flex-wrap gap-1.5 pt-1.5">
          {services.map((service) => (
            <Chip key={service} tone="muted" label={t(`centres.services.${service}`, service)} />
          ))}
        </View>
      </View>
      <IconButton
        icon={Navigation}
        color="primary"
        background="soft"
        label={t('centres.directions', { name })}
        onPress={directions.run}
      />
    </View>
  );
}
