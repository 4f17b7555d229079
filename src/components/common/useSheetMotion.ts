import { useEffect, useMemo } from 'react';
import {
  Animated,
  Easing,
  PanResponder,
  useAnimatedValue,
  useWindowDimensions,
} from 'react-native';

import { useReduceMotion } from '../../hooks/useReduceMotion';
import { durationsMs } from '../../theme';

const DRAG_START_DISTANCE = 6;
const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 0.8;

interface SheetMotionOptions {
  isOpen: boolean;
  onDismiss: () => void;
  onExited: () => void;
}

/** Slides a sheet in and out, and lets a downward drag dismiss it. */
export function useSheetMotion({
  isOpen,
  onDismiss,
  onExited,
}: SheetMotionOptions) {
  const { height } = useWindowDimensions();
  const reduceMotion = useReduceMotion();
  const progress = useAnimatedValue(reduceMotion ? 1 : 0);
  const dragOffset = useAnimatedValue(0);

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: isOpen ? 1 : 0,
      duration: reduceMotion ? 0 : durationsMs.medium,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start(({ finished }) => finished && !isOpen && onExited());
    return () => animation.stop();
  }, [isOpen, onExited, progress, reduceMotion]);

  const { panHandlers } = useMemo(() => {
    const resetDrag = () =>
      Animated.timing(dragOffset, {
        toValue: 0,
        duration: durationsMs.medium,
        useNativeDriver: true,
      }).start();
    return PanResponder.create({
      onMoveShouldSetPanResponder: (_, { dy }) => dy > DRAG_START_DISTANCE,
      onPanResponderMove: (_, { dy }) => dragOffset.setValue(Math.max(0, dy)),
      onPanResponderRelease: (_, { dy, vy }) => {
        resetDrag();
        if (dy > DISMISS_DISTANCE || vy > DISMISS_VELOCITY) {
          onDismiss();
        }
      },
      onPanResponderTerminate: resetDrag,
    });
  }, [dragOffset, onDismiss]);

  const translateY = useMemo(
    () =>
      Animated.add(
        progress.interpolate({ inputRange: [0, 1], outputRange: [height, 0] }),
        dragOffset
      ),
    [dragOffset, height, progress]
  );
  return { scrimOpacity: progress, translateY, panHandlers };
}
