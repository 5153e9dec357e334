import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../shared/components/chip';
import { DetailList } from '../../../shared/components/detail-list';
import { Photo } from '../../../shared/components/photo';
import { Text } from '../../../shared/components/text';
import { formatMaskedNumber } from '../../../shared/lib/format';
import { useIdentityDetails } from '../../profiles/lib/use-identity-details';
import type { IdentityFields } from '../lib/verify-identity-qr';

export function VerifiedIdentity({ identityFields }: { identityFields: IdentityFields }): ReactElement {
  const { t } = useTranslation();
  const { name, photo, maskedNumber, isOver18 } = identityFields;
  return (
    <>
      <View className="flex-row items-center gap-4 pb-2">
        {photo ? <Photo uri={photo} width={92} label={t('profiles.photo')} /> : null}
        <View className="flex-1 items-start gap-1.5">
          {name ? (
            <Text variant="heading" script="latin" className="max-w-full">
              {name}
            </Text>
          ) : null}
          {maskedNumber ? (
            <Text color="muted" script="latin" className="max-w-full">
              {formatMaskedNumber(maskedNumber)}
            </Text>
          ) : null}
          {isOver18 === undefined ? null : (
            <Chip tone={isOver18 ? 'success' : 'warning'} label={t(isOver18 ? 'qr.over18' : 'qr.under18')} />
          )}
        </View>
      </View>
      <DetailList details={useIdentityDetails(identityFields)} />
    </>
  );
}
