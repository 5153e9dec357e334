import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../shared/components/chip';
import { DetailList } from '../../../shared/components/detail-list';
import { Panel } from '../../../shared/components/panel';
import { Photo } from '../../../shared/components/photo';
import { Text } from '../../../shared/components/text';
import { formatMaskedNumber } from '../../../shared/lib/format';
import { ResidentName } from '../../profiles/components/resident-name';
import { useIdentityDetails } from '../../profiles/lib/use-identity-details';
import type { IdentityFields } from '../lib/verify-identity-qr';

export function VerifiedIdentity({ identityFields }: { identityFields: IdentityFields }): ReactElement {
  const { t } = useTranslation();
  const { name, photo, maskedNumber, isOver18 } = identityFields;
  const details = useIdentityDetails(identityFields);
  const ageText = t(isOver18 ? 'qr.over18' : 'qr.under18');

  if (!name && !maskedNumber && isOver18 !== undefined) {
    return (
      <Panel className="items-center gap-4 py-7">
        {photo ? <Photo uri={photo} width={150} label={t('profiles.photo')} /> : null}
        <Text variant="title" color={isOver18 ? 'success' : 'warning'} isCentered className="max-w-full">
          {ageText}
        </Text>
      </Panel>
    );
  }
  return (
    <Panel className="pb-3">
      <View className="flex-row items-center gap-4 pb-2">
        {photo ? <Photo uri={photo} width={92} label={t('profiles.photo')} /> : null}
        <View className="flex-1 items-start gap-1.5">
          {name ? <ResidentName name={name} /> : null}
          {maskedNumber ? (
            <Text color="muted" script="latin" className="max-w-full">
              {formatMaskedNumber(maskedNumber)}
            </Text>
          ) : null}
          {isOver18 === undefined ? null : <Chip tone={isOver18 ? 'success' : 'warning'} label={ageText} />}
        </View>
      </View>
      <DetailList details={details} />
    </Panel>
  );
}
