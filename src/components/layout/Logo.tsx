import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { BRAND } from '../../styles/theme';

const LAPELS = 'M23 11 12 22l7 3-5 6 17 24V38zM41 11l11 11-7 3 5 6-17 24V38z';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={15} fill={BRAND.cobalt} />
      <Path d={LAPELS} fill={BRAND.white} />
      <Circle cx={41.3} cy={32} r={3.6} fill={BRAND.coral} />
    </Svg>
  );
}
