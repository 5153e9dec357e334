import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/button';
import { DismissTo } from '../../../shared/components/dismiss-to';
import { SERVICE_ICONS } from '../../../shared/lib/service-icons';
import { getGuestRoute, getHolderFormRoute, getHolderRoute } from '../../../shared/lib/service-routes';
import type { Profile } from '../../../shared/storage/records';
import { FlowHeader, ServiceFlow } from '../components/service-flow';
import { isServiceId, SERVICE_DEFINITIONS, type ServiceOutcome } from '../lib/service-definitions';
import { OutcomeScreen } from './outcome-screen';

/** Runs the service that the route names: for `profile` when present, otherwise for a guest. */
export function ServiceScreen({ profile }: { profile?: Profile }): ReactElement {
  const { t } = useTranslation();
  const { serviceId } = useLocalSearchParams<{ serviceId: string }>();
  const [outcome, setOutcome] = useState<ServiceOutcome>();
  if (!isServiceId(serviceId) || (profile && getHolderRoute(serviceId) !== getHolderFormRoute(serviceId)))
    return <DismissTo href="/" />;

  const definition = SERVICE_DEFINITIONS[serviceId];
  const title = t(`services.titles.${serviceId}`);
  if (outcome)
    return <OutcomeScreen header={<FlowHeader title={title} definition={definition} />} outcome={outcome} />;
  return (
    <ServiceFlow
      definition={definition}
      holder={profile}
      onOutcome={setOutcome}
      title={title}
      icon={SERVICE_ICONS[serviceId]}
      hint={t(`services.hints.${serviceId}`)}
      isHelperHintVisible={!profile && Boolean(definition.purpose && definition.identifierKind)}
    >
      {serviceId === 'lockNumber' ? (
        <Button
          variant="link"
          label={t('services.getVirtualId')}
          onPress={() => router.push(getGuestRoute('virtualId'))}
        />
      ) : null}
    </ServiceFlow>
  );
}
