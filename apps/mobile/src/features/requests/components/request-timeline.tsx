import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../../shared/api/api-types';
import { Icon } from '../../../shared/components/icon';
import { Text } from '../../../shared/components/text';
import { useDateFormat } from '../../../shared/i18n/use-date-format';
import type { ServiceRequest } from '../../../shared/storage/records';

type TimelineStep = Pick<Schemas['StatusChange'], 'status'> & Partial<Schemas['StatusChange']>;

const UPCOMING_STEPS: Partial<Record<Schemas['RequestStatus'], TimelineStep[]>> = {
  submitted: [{ status: 'inProcess' }, { status: 'completed' }],
  inProcess: [{ status: 'completed' }],
};

function StepMarker({ status, changedAt }: TimelineStep): ReactElement {
  if (!changedAt) return <View className="h-[22px] w-[22px] rounded-full border-2 border-switch-off" />;
  const isRejected = status === 'rejected';
  return (
    <View
      className={`h-[22px] w-[22px] items-center justify-center rounded-full ${isRejected ? 'bg-danger' : 'bg-success'}`}
    >
      <Icon icon={isRejected ? X : Check} color="surface" size={15} />
    </View>
  );
}

export function RequestTimeline({ request }: { request: ServiceRequest }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const steps: TimelineStep[] = [...request.history, ...(UPCOMING_STEPS[request.status] ?? [])];
  return (
    <View>
      {steps.map((step, index) => {
        const nextStep = steps[index + 1];
        return (
          <View key={index} accessible className="flex-row gap-3.5">
            <View className="items-center">
              <StepMarker {...step} />
              {nextStep ? (
                <View className={`my-0.5 w-0.5 flex-1 ${nextStep.changedAt ? 'bg-success' : 'bg-border'}`} />
              ) : null}
            </View>
            <View className={`flex-1 ${nextStep ? 'pb-4' : ''}`}>
              <Text
                weight={step.changedAt ? 'semibold' : 'regular'}
                color={step.changedAt ? 'foreground' : 'muted'}
              >
                {t([`requests.statuses.${step.status}`, 'requests.statuses.inProcess'])}
              </Text>
              {step.changedAt ? (
                <Text variant="meta" color="muted">
                  {formatDateTime(step.changedAt)}
                </Text>
              ) : null}
            </View>
          </View>
        );
      })}
    </View>
  );
}
