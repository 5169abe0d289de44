import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colors } from '../../../styles/theme';

/** A dog-eared page between a scanner's corner marks. */
export default function PagesIllustration(): ReactElement {
  return (
    <Svg width={200} height={200} viewBox="0 0 200 200" fill="none">
      <Circle cx={100} cy={96} r={92} fill={colors.tint} />
      <Rect
        x={58}
        y={42}
        width={84}
        height={108}
        rx={10}
        fill={colors.highlight}
        transform="rotate(8 100 96)"
      />
      <G transform="rotate(-5 100 96)" strokeLinecap="round" strokeLinejoin="round">
        <Path
          d="M68 42h46l28 28v70a10 10 0 0 1-10 10H68a10 10 0 0 1-10-10V52a10 10 0 0 1 10-10Z"
          fill={colors.card}
          stroke={colors.primary}
          strokeWidth={3}
        />
        <Path
          d="M114 42l28 28h-20a8 8 0 0 1-8-8Z"
          fill={colors.fold}
          stroke={colors.primary}
          strokeWidth={3}
        />
        <Path d="M74 70h22" stroke={colors.primary} strokeWidth={6} />
        <Path d="M74 92h52M74 106h52M74 120h52M74 134h30" stroke={colors.highlight} strokeWidth={5} />
      </G>
      <Path
        d="M36 46v-10a10 10 0 0 1 10-10h10M144 26h10a10 10 0 0 1 10 10v10M164 146v10a10 10 0 0 1-10 10h-10M56 166H46a10 10 0 0 1-10-10v-10"
        stroke={colors.accent}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Svg>
  );
}
