import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { Row } from '../../../shared/components/row';
import { SERVICE_ICONS } from '../../../shared/lib/service-icons';
import type { ServiceRequest } from '../../../shared/storage/records';
import { useRequestLabels } from '../lib/use-request-labels';
import { StatusChip } from './status-chip';

export function RequestRow({
  request,
  onPress,
}: {
  request: ServiceRequest;
  onPress: () => void;
}): ReactElement {
  const { title, timeText } = useRequestLabels(request);
  return (
    <Row
      icon={SERVICE_ICONS[request.type] ?? ListChecks}
      title={title}
      meta={timeText}
      chip={<StatusChip status={request.status} />}
      onPress={onPress}
    />
  );
}
