import { useEffect, useState } from 'react';
import {
  Animated,
  type GestureResponderEvent,
  StyleSheet,
  useAnimatedValue,
  View,
} from 'react-native';

import type { Schema } from '../../../api/types';
import { useReduceMotion } from '../../../hooks/useReduceMotion';
import { colors, durationsMs } from '../../../theme';
import { AppText } from '../../common';
import { createChartScale } from '../chartGeometry';
import { ChartCanvas } from './ChartCanvas';

export const CHART_HEIGHT = 148;
const LABELLED_DAYS = [1, 8, 15, 22];
const DAY_LABEL_WIDTH = 24;

interface CumulativeChartProps {
  budget: Schema<'Budget'>;
  /** The text equivalent for screen readers. */
  label: string;
  markedDay: number;
  /** Receives the day under the finger, and undefined when it lifts. */
  onTouchDay: (day: number | undefined) => void;
}

export function CumulativeChart({
  budget,
  label,
  markedDay,
  onTouchDay,
}: CumulativeChartProps) {
  const reduceMotion = useReduceMotion();
  const [width, setWidth] = useState(0);
  const scale = createChartScale(budget, width, CHART_HEIGHT);

  // A cover slides off the canvas, so the lines grow on the native driver.
  const coverOffset = useAnimatedValue(0);
  useEffect(() => {
    const animation = Animated.timing(coverOffset, {
      toValue: width,
      duration: reduceMotion ? 0 : durationsMs.long,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [coverOffset, reduceMotion, width]);

  const touchDay = ({ nativeEvent }: GestureResponderEvent) =>
    onTouchDay(
      Math.min(
        scale.getDay(nativeEvent.locationX),
        budget.cumulativeMinor.length
      )
    );

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={touchDay}
      onResponderMove={touchDay}
      onResponderRelease={() => onTouchDay(undefined)}
      onResponderTerminate={() => onTouchDay(undefined)}
      style={styles.chart}
    >
      {width > 0 && (
        <>
          <ChartCanvas
            budget={budget}
            scale={scale}
            width={width}
            height={CHART_HEIGHT}
            markedDay={markedDay}
          />
          <Animated.View
            style={[styles.cover, { transform: [{ translateX: coverOffset }] }]}
          />
          {[...LABELLED_DAYS, budget.dayCount].map((day) => (
            <AppText
              key={day}
              variant="caption"
              color="textMuted"
              align="center"
              allowFontScaling={false}
              style={[
                styles.dayLabel,
                { left: scale.getX(day) - DAY_LABEL_WIDTH / 2 },
              ]}
            >
              {day}
            </AppText>
          ))}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // With box-only, a touch's locationX is relative to the chart and never to a label.
  chart: {
    height: CHART_HEIGHT + 16,
    overflow: 'hidden',
    pointerEvents: 'box-only',
  },
  cover: {
    position: 'absolute',
    width: '100%',
    height: CHART_HEIGHT,
    backgroundColor: colors.surface,
  },
  dayLabel: { position: 'absolute', bottom: 0, width: DAY_LABEL_WIDTH },
});
