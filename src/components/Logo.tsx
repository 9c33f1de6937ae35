import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

/** The mark of assets/logo.svg. */
export function Logo({ size = 56 }: { size?: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" role="img" aria-label="Kinfolio">
      <Path
        fill="#3448B0"
        d="M40.5 6.6a12 12 0 0 1 15 0l30 24A12 12 0 0 1 90 40v36a16 16 0 0 1-16 16H22A16 16 0 0 1 6 76V40a12 12 0 0 1 4.5-9.4z"
      />
      <Path
        fill="#27388B"
        d="M48 4a12 12 0 0 1 7.5 2.6l30 24A12 12 0 0 1 90 40v36a16 16 0 0 1-16 16H48z"
      />
      <Circle cx={48} cy={43} r={10.5} fill="#F5C25B" />
      <Path
        fill="#FFFFFF"
        d="M44.2 57h7.6a3 3 0 0 1 2.9 2.2l4 14A3 3 0 0 1 55.8 77H40.2a3 3 0 0 1-2.9-3.8l4-14a3 3 0 0 1 2.9-2.2z"
      />
    </Svg>
  );
}
