import { colors } from '@rumfa/contract';
import { useId, type ReactElement } from 'react';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';

export const CHART_HEIGHT = 168;
/** Room for the marker at the chart's edges. */
export const CHART_INSET = 8;

interface RevenueLineProps {
  /** Each day's share of the scale, from 0 to 1. */
  heights: number[];
  marked: number;
  width: number;
}

export function RevenueLine({
  heights,
  marked,
  width,
}: RevenueLineProps): ReactElement {
  const washId = useId();
  const x = (index: number): number =>
    CHART_INSET + (index / (heights.length - 1)) * (width - 2 * CHART_INSET);
  const y = (height: number): number =>
    CHART_INSET + (1 - height) * (CHART_HEIGHT - 2 * CHART_INSET);
  const line = `M${heights
    .map((height, index) => `${x(index)} ${y(height)}`)
    .join('L')}`;
  const grid = [0, 0.5, 1].map(level => `M0 ${y(level)}H${width}`).join('');
  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <Defs>
        <LinearGradient id={washId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={colors.pink} stopOpacity={0.24} />
          <Stop offset={1} stopColor={colors.pink} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <Path d={grid} stroke={colors.line} />
      <Path d={`${line}V${y(0)}H${x(0)}Z`} fill={`url(#${washId})`} />
      <Path
        d={`M${x(marked)} ${y(0)}V${y(1)}`}
        stroke={colors.grey}
        strokeDasharray="3 4"
      />
      <Path
        d={line}
        fill="none"
        stroke={colors.pink}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle
        cx={x(marked)}
        cy={y(heights[marked] ?? 0)}
        r={6}
        fill={colors.deepPink}
        stroke={colors.white}
        strokeWidth={2.5}
      />
    </Svg>
  );
}
