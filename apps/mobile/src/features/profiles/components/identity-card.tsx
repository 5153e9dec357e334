import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GradientCard } from '../../../shared/components/gradient-card';
import { Photo } from '../../../shared/components/photo';
import { Seal } from '../../../shared/components/seal';
import { Text } from '../../../shared/components/text';
import { APP_NAME } from '../../../shared/lib/app-name';
import { formatMaskedNumber, groupCharacters } from '../../../shared/lib/format';
import { useTimeSelector } from '../../../shared/lib/use-clock';
import type { Profile } from '../../../shared/storage/records';
import { BRAND_COLORS, BRAND_GRADIENT, CARD_GRADIENTS } from '../../../shared/theme/colors';
import { getPhotoUri } from '../lib/profiles';
import { ResidentName } from './resident-name';

/** A ticking clock shows that the card is not a screenshot. */
function LiveClock(): ReactElement {
  const clockTime = useTimeSelector((currentTimeMs) => new Date(currentTimeMs).toTimeString().slice(0, 8));
  return (
    <View aria-hidden className="flex-row items-center gap-1.5 rounded-full bg-black/30 px-2.5 py-1">
      <View className="h-[7px] w-[7px] rounded-full" style={{ backgroundColor: BRAND_COLORS.live }} />
      <Text
        variant="meta"
        weight="semibold"
        color="white"
        script="latin"
        isTabular
        maxFontSizeMultiplier={1.3}
      >
        {clockTime}
      </Text>
    </View>
  );
}

interface IdentityCardProps {
  profile: Profile;
  /** Personal details under the name; pass them only behind the PIN. */
  details?: string;
  isNumberRevealed?: boolean;
  /** A 44-point control or icon beside the number. */
  accessory?: ReactNode;
}

export function IdentityCard({
  profile,
  details,
  isNumberRevealed,
  accessory,
}: IdentityCardProps): ReactElement {
  const { t } = useTranslation();
  const isLocked = profile.numberLock === 'locked';
  return (
    <GradientCard gradient={CARD_GRADIENTS[profile.colorIndex] ?? BRAND_GRADIENT}>
      <View className="min-h-[218px] justify-between gap-3 px-5 pb-2.5 pt-5">
        <View className="flex-row items-center gap-2">
          <Seal size={25} />
          <Text weight="semibold" color="white" script="latin" maxFontSizeMultiplier={1.3} className="flex-1">
            {APP_NAME}
          </Text>
          <LiveClock />
        </View>
        <View className="flex-row items-center gap-4">
          <Photo uri={getPhotoUri(profile)} width={72} label={t('profiles.photo')} />
          <View className="flex-1 gap-1">
            <ResidentName name={profile.name} color="white" />
            {details ? (
              <Text variant="label" weight="regular" color="white">
                {details}
              </Text>
            ) : null}
            {isLocked || profile.isRevoked ? (
              <View className="max-w-full self-start rounded-tile bg-black/40 px-2.5 py-1">
                <Text variant="meta" weight="semibold" color="seal">
                  {t(profile.isRevoked ? 'profiles.revokedChip' : 'profiles.numberLocked')}
                </Text>
              </View>
            ) : null}
          </View>
        </View>
        <View className="-me-2.5 min-h-11 flex-row items-center">
          <Text
            aria-label={
              isNumberRevealed
                ? undefined
                : t('profiles.numberEnding', { digits: profile.maskedNumber.slice(-4) })
            }
            variant="title"
            weight="semibold"
            color="white"
            script="latin"
            isTabular
            className="flex-1 tracking-[1px]"
          >
            {isNumberRevealed
              ? groupCharacters(profile.identityNumber)
              : formatMaskedNumber(profile.maskedNumber)}
          </Text>
          <View className="h-11 w-11 items-center justify-center">{accessory}</View>
        </View>
      </View>
    </GradientCard>
  );
}
