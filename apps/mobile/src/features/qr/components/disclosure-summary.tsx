import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../shared/components/chip';
import { Hint } from '../../../shared/components/notice';
import { Photo } from '../../../shared/components/photo';
import { Row } from '../../../shared/components/row';
import { Text } from '../../../shared/components/text';
import type { Profile } from '../../../shared/storage/records';
import { getPhotoUri } from '../../profiles/lib/profiles';
import type { Preset } from '../lib/disclosure-presets';

export function DisclosureSummary({ profile, preset }: { profile: Profile; preset: Preset }): ReactElement {
  const { t } = useTranslation();
  const isAgeOnly = preset === 'ageOver18';
  return (
    <View className="gap-3">
      <View>
        <Text role="heading" variant="heading">
          {t('qr.theyWillSee')}
        </Text>
        <Row
          leading={<Photo uri={getPhotoUri(profile)} width={44} />}
          title={isAgeOnly ? t('qr.over18') : profile.name}
          titleScript={isAgeOnly ? undefined : 'latin'}
          meta={t(`qr.shown.${preset}`)}
          chip={<Chip tone="success" label={t('qr.signed')} />}
        />
      </View>
      <Hint icon={EyeOff} message={t(`qr.hidden.${preset}`)} />
    </View>
  );
}
