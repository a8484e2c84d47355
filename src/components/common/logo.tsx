import type { ReactElement } from 'react';
import { Image } from 'react-native';

const CORNER_RATIO = 0.26;

interface LogoProps {
  size: number;
}

export function Logo({ size }: LogoProps): ReactElement {
  return (
    <Image
      aria-hidden
      source={require('../../../assets/logo.png')}
      style={{ width: size, height: size, borderRadius: size * CORNER_RATIO }}
    />
  );
}
