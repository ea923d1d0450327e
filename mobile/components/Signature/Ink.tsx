import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/context/ThemeContext';

import { createStrokePath, type Stroke } from './strokes';

const STROKE_WIDTH = 2.5;

const StrokePath = memo(function StrokePath({ stroke }: { stroke: Stroke }) {
  const { colors } = useTheme();
  return (
    <Path
      d={createStrokePath(stroke)}
      fill="none"
      stroke={colors.ink}
      strokeWidth={STROKE_WIDTH}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

/** Draws `strokes` over the whole of its parent. */
export function Ink({ strokes }: { strokes: readonly Stroke[] }) {
  return (
    <Svg width="100%" height="100%">
      {strokes.map((stroke, index) => (
        <StrokePath key={index} stroke={stroke} />
      ))}
    </Svg>
  );
}
