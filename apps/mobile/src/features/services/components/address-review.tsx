import MapPinHouse from 'lucide-react-native/icons/map-pin-house';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/button';
import { DetailList } from '../../../shared/components/detail-list';
import { IconBadge } from '../../../shared/components/icon';
import { Panel } from '../../../shared/components/panel';
import { Text } from '../../../shared/components/text';
import { getAddressLines, type FormValues } from '../lib/form-definition';

export function AddressReview({ values, onEdit }: { values: FormValues; onEdit: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <IconBadge icon={MapPinHouse} />
      <Text role="heading" variant="heading" isCentered>
        {t('services.reviewTitle')}
      </Text>
      <Panel className="py-2">
        <DetailList
          details={[
            { label: t('services.newAddress'), value: getAddressLines(values).join(', '), script: 'latin' },
            { label: t('fields.pinCode'), value: values.pinCode, script: 'latin' },
          ]}
        />
      </Panel>
      <Button variant="link" label={t('services.edit')} onPress={onEdit} />
    </>
  );
}
