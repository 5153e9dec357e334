import type { ReactElement } from 'react';
import { Image } from 'react-native';

interface PhotoProps {
  uri: string;
  width: number;
  isRound?: boolean;
  /** Without a label the photo is decorative. */
  label?: string;
}

export function Photo({ uri, width, isRound, label }: PhotoProps): ReactElement {
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={label}
      accessible={Boolean(label)}
      fadeDuration={0}
      className="bg-fill"
      style={{
        width,
        height: isRound ? width : width * 1.25,
        borderRadius: isRound ? width / 2 : width * 0.2,
      }}
    />
  );
}
