import { useTranslation } from 'react-i18next';
import type { Detail } from '../../../shared/components/detail-list';
import { useDateFormat } from '../../../shared/i18n/use-date-format';
import type { Profile } from '../../../shared/storage/records';

/** The birth date, gender and address of a profile or a scanned code, ready for `DetailList`. */
export function useIdentityDetails({
  dob,
  gender,
  address,
}: Partial<Pick<Profile, 'dob' | 'gender' | 'address'>>): Detail[] {
  const { t } = useTranslation();
  const { formatBirthDate } = useDateFormat();
  return [
    { label: t(dob?.length === 4 ? 'fields.birthYear' : 'fields.dob'), value: dob && formatBirthDate(dob) },
    { label: t('fields.gender'), value: gender && t(`genders.${gender}`) },
    { label: t('fields.address'), value: address, script: 'latin' },
  ];
}
