import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Script } from '../i18n/scripts';
import { Text } from './text';

export interface Detail {
  label: string;
  /** A detail without a value is left out. */
  value: string | undefined;
  script?: Script;
}

export function DetailList({ details }: { details: Detail[] }): ReactElement {
  const presentDetails = details.flatMap(({ value, ...detail }) => (value ? [{ ...detail, value }] : []));
  return (
    <View>
      {presentDetails.map(({ label, value, script }, index) => (
        <View key={label} accessible className={`gap-0.5 py-3 ${index > 0 ? 'border-t border-border' : ''}`}>
          <Text variant="meta" color="muted">
            {label}
          </Text>
          <Text weight="medium" script={script}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
