import type { ReactElement } from 'react';
import Svg, { Ellipse, G, Path } from 'react-native-svg';

import { coinColors } from '@/constants/theme';

const VIEW_SIZE = 48;
const COIN_THICKNESS = 6.5;

/** A decorative stack of one to five coins, centred in a square of `size`. */
export function CoinStack({ coinCount, size }: { coinCount: number; size: number }): ReactElement {
  const bottomY = (VIEW_SIZE + (coinCount - 2) * COIN_THICKNESS) / 2;
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${VIEW_SIZE} ${VIEW_SIZE}`}>
      {Array.from({ length: coinCount }, (_, index) => (
        <G
          key={index}
          transform={`translate(${index % 2 === 0 ? 22.5 : 25.5} ${bottomY - index * COIN_THICKNESS})`}
        >
          <Path d="M-17 0v5a17 7 0 0 0 34 0v-5z" fill={coinColors.edge} />
          <Ellipse rx={17} ry={7} fill={coinColors.face} />
          <Ellipse rx={11} ry={4} fill="none" stroke={coinColors.edge} />
        </G>
      ))}
    </Svg>
  );
}
