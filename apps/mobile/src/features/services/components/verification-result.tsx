import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../shared/api/api-types';
import { DetailList } from '../../../shared/components/detail-list';
import { Panel } from '../../../shared/components/panel';
import { ScreenMessage } from '../../../shared/components/screen-message';
import { formatMaskedContact } from '../../../shared/lib/format';

function getVerdict({
  status,
  contactMatches,
}: Schemas['Verification']): Schemas['VerificationStatus'] | 'contactMatches' | 'contactDiffers' {
  if (status !== 'active' || contactMatches === undefined) return status;
  return contactMatches ? 'contactMatches' : 'contactDiffers';
}

export function VerificationResult({
  verification,
}: {
  verification: Schemas['Verification'];
}): ReactElement {
  const { t } = useTranslation();
  const { ageBand, state, mobileMasked } = verification;
  const verdict = getVerdict(verification);
  const isPositive = verdict === 'active' || verdict === 'contactMatches';
  return (
    <ScreenMessage
      icon={isPositive ? BadgeCheck : CircleX}
      tone={isPositive ? 'success' : 'danger'}
      title={t([`services.verification.${verdict}`, 'errors.unknown'])}
      isWide
    >
      {ageBand || state || mobileMasked ? (
        <Panel className="py-2">
          <DetailList
            details={[
              { label: t('services.verification.ageBand'), value: ageBand, script: 'latin' },
              { label: t('services.verification.state'), value: state, script: 'latin' },
              {
                label: t('fields.mobile'),
                value: mobileMasked && formatMaskedContact(mobileMasked),
                script: 'latin',
              },
            ]}
          />
        </Panel>
      ) : null}
    </ScreenMessage>
  );
}
