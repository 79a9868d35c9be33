import type { ReactNode } from 'react';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import type { ThrowEvent } from '@/lib/api/types';
import type { ColorToken } from '@/utils/theme';

const GLYPH_SHAPES: Record<ThrowEvent, ReactNode> = {
  discus: (
    <G transform="rotate(-25 16 16)">
      <Ellipse cx={16} cy={16} rx={13} ry={6.5} />
      <Ellipse cx={16} cy={16} rx={4.2} ry={1.8} />
    </G>
  ),
  shot: (
    <G>
      <Circle cx={16} cy={16} r={10} />
      <Path d="M10.5 14.5a6 6 0 0 1 4-4" />
    </G>
  ),
  hammer: (
    <G>
      <Circle cx={23} cy={9} r={5.2} />
      <Path d="M19.3 12.7 10 22 3.5 23.8l4.7 4.7L10 22" />
    </G>
  ),
  javelin: (
    <G>
      <Path d="M3 28 29 4" />
      <Path d="m13.6 18.2 4.3-4" strokeWidth={4.5} />
    </G>
  ),
};

interface EventGlyphProps {
  event: ThrowEvent;
  size?: number;
  color?: ColorToken;
}

export function EventGlyph({ event, size = 32, color = 'onSurface' }: EventGlyphProps) {
  const { colors } = useTheme();
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 32 32"
      fill="none"
      stroke={colors[color]}
      strokeWidth={1.9}
      strokeLinecap="round"
      strokeLinejoin="round"
      aria-hidden
    >
      {GLYPH_SHAPES[event]}
    </Svg>
  );
}
