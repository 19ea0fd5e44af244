import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MIN_PINCH_SCALE = 0.5;
const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2;

/** Limits `offset` so that content magnified by `scale` still covers a viewport of `length`. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * Math.max(0, scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Returns the offset that keeps the point at `focalPoint` still while the scale grows by `ratio`. */
function getZoomedOffset(
  offset: number,
  focalPoint: number,
  length: number,
  ratio: number,
): number {
  'worklet';
  return offset * ratio + (focalPoint - length / 2) * (1 - ratio);
}

/** Fills its parent. A pinch or a double tap zooms the content, and a drag pans it while zoomed. */
export function ZoomableView({ children }: PropsWithChildren): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const newScale = clamp(scale.get() * scaleChange, MIN_PINCH_SCALE, MAX_SCALE);
      const ratio = newScale / scale.get();
      offsetX.set(
        clampOffset(getZoomedOffset(offsetX.get(), focalX, width, ratio), width, newScale),
      );
      offsetY.set(
        clampOffset(getZoomedOffset(offsetY.get(), focalY, height, ratio), height, newScale),
      );
      scale.set(newScale);
    })
    .onEnd(() => {
      if (scale.get() < 1) scale.set(withTiming(1));
    });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd(({ x, y }) => {
      const isZoomed = scale.get() > 1;
      offsetX.set(withTiming(isZoomed ? 0 : getZoomedOffset(0, x, width, DOUBLE_TAP_SCALE)));
      offsetY.set(withTiming(isZoomed ? 0 : getZoomedOffset(0, y, height, DOUBLE_TAP_SCALE)));
      scale.set(withTiming(isZoomed ? 1 : DOUBLE_TAP_SCALE));
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        style={styles.viewport}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        <Animated.View testID="zoomable-content" style={[styles.content, zoomStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'box-only' },
});
