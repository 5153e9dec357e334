import type { ReactElement } from 'react';
import { Text } from '../../../shared/components/text';
import type { ColorName } from '../../../shared/theme/colors';

const LONG_NAME_LENGTH = 28;

/** A long name is set smaller, so that its words stay whole beside a photo. */
export function ResidentName({ name, color }: { name: string; color?: ColorName }): ReactElement {
  return (
    <Text
      variant={name.length > LONG_NAME_LENGTH ? 'label' : 'heading'}
      weight="bold"
      color={color}
      script="latin"
      className="max-w-full"
    >
      {name}
    </Text>
  );
}
