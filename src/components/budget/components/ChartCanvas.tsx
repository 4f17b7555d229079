import {
  Canvas,
  Circle,
  DashPathEffect,
  Line,
  LinearGradient,
  Path,
} from '@shopify/react-native-skia';

import type { Schema } from '../../../api/types';
import { colors, getTint } from '../../../theme';
import { buildLinePath, type ChartScale } from '../chartGeometry';

interface ChartCanvasProps {
  budget: Schema<'Budget'>;
  scale: ChartScale;
  width: number;
  height: number;
  markedDay: number;
}

/** Fractions of the height above the baseline. */
const GRID_LINE_POSITIONS = [0.25, 0.5, 0.75];

const LINE_STYLE = {
  style: 'stroke',
  strokeCap: 'round',
  strokeJoin: 'round',
} as const;

export function ChartCanvas({
  budget,
  scale,
  width,
  height,
  markedDay,
}: ChartCanvasProps) {
  const { cumulativeMinor, previousCumulativeMinor, dayCount, progress } =
    budget;
  const linePath = buildLinePath(scale, cumulativeMinor);
  const zeroY = scale.getY(0);
  const marker = {
    x: scale.getX(markedDay),
    y: scale.getY(cumulativeMinor[markedDay - 1] ?? 0),
  };
  const getRuleEnds = (y: number) => ({
    p1: { x: scale.getX(0), y },
    p2: { x: scale.getX(dayCount), y },
  });

  return (
    <Canvas style={{ width, height }}>
      {GRID_LINE_POSITIONS.map((position) => (
        <Line
          key={position}
          {...getRuleEnds(position * zeroY)}
          color={colors.surfaceRaised}
          strokeWidth={1}
        />
      ))}
      <Line {...getRuleEnds(zeroY)} color={colors.border} strokeWidth={1} />
      {progress && (
        <Line
          {...getRuleEnds(scale.getY(progress.limitMinor))}
          color={colors.warning}
          strokeWidth={1.5}
        >
          <DashPathEffect intervals={[4, 5]} />
        </Line>
      )}
      <Path path={`${linePath} V${zeroY} Z`}>
        <LinearGradient
          start={{ x: 0, y: scale.getY(Math.max(...cumulativeMinor)) }}
          end={{ x: 0, y: height }}
          colors={[getTint('accent', 0.35), getTint('accent', 0)]}
        />
      </Path>
      <Path
        {...LINE_STYLE}
        path={buildLinePath(scale, previousCumulativeMinor.slice(0, dayCount))}
        color={colors.textDisabled}
        strokeWidth={2}
      />
      <Path
        {...LINE_STYLE}
        path={linePath}
        color={colors.accent}
        strokeWidth={3}
      />
      <Line
        p1={marker}
        p2={{ x: marker.x, y: zeroY }}
        color={getTint('accent', 0.4)}
        strokeWidth={1}
      />
      <Circle c={marker} r={7.5} color={colors.surface} />
      <Circle c={marker} r={5} color={colors.accent} />
    </Canvas>
  );
}
