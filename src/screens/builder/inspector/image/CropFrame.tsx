import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { SIZE } from '../../../../config/layout';
import { createStylesHook } from '../../../../context/ThemeContext';
import {
  type Corner,
  type CropArea,
  moveCropArea,
  resizeCropArea,
  type Size,
} from '../../../../domain/images/cropArea';

const MIN_FRAME_SIDE_LENGTH = 1.5 * SIZE.touchTarget;
const MARK_THICKNESS = 4;
const CORNERS: readonly (Corner & { name: string })[] = [
  { name: 'top-left', x: -1, y: -1 },
  { name: 'top-right', x: 1, y: -1 },
  { name: 'bottom-left', x: -1, y: 1 },
  { name: 'bottom-right', x: 1, y: 1 },
];

interface CropFrameProps {
  cropArea: SharedValue<CropArea>;
  imageSize: Size;
  aspectRatio: number | null;
  /** Points on the screen per pixel of the image. */
  scale: number;
  /** Clipped to the frame. */
  children: ReactNode;
}

/** Dragging a corner resizes the area, and dragging inside it moves it. */
export function CropFrame({
  cropArea,
  imageSize,
  aspectRatio,
  scale,
  children,
}: CropFrameProps): ReactElement {
  const styles = useStyles();
  const initialArea = useSharedValue<CropArea | null>(null);
  const limits = { imageSize, aspectRatio, minSideLength: MIN_FRAME_SIDE_LENGTH / scale };
  const frameStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = cropArea.get();
    return { left: x * scale, top: y * scale, width: width * scale, height: height * scale };
  });

  function createDragGesture(corner: Corner | null): PanGesture {
    return Gesture.Pan()
      .minDistance(0)
      .maxPointers(1)
      .onStart(() => initialArea.set(cropArea.get()))
      .onUpdate(({ translationX, translationY }) => {
        const area = initialArea.get() ?? cropArea.get();
        const translation = { x: translationX / scale, y: translationY / scale };
        cropArea.set(
          corner
            ? resizeCropArea(area, corner, translation, limits)
            : moveCropArea(area, translation, imageSize),
        );
      });
  }

  return (
    <Animated.View testID="crop-frame" style={[styles.frame, frameStyle]}>
      <GestureDetector gesture={createDragGesture(null)}>
        <View collapsable={false} style={styles.clip}>
          {children}
          <View style={[styles.guide, styles.columnGuide]} />
          <View style={[styles.guide, styles.rowGuide]} />
          <View style={[StyleSheet.absoluteFill, styles.outline]} />
        </View>
      </GestureDetector>
      {CORNERS.map((corner) => (
        <GestureDetector key={corner.name} gesture={createDragGesture(corner)}>
          <View
            testID={`crop-${corner.name}`}
            collapsable={false}
            style={[
              styles.handle,
              corner.x < 0 ? styles.left : styles.right,
              corner.y < 0 ? styles.top : styles.bottom,
            ]}
          >
            <View
              style={[styles.mark, { transform: [{ scaleX: corner.x }, { scaleY: corner.y }] }]}
            />
          </View>
        </GestureDetector>
      ))}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { position: 'absolute' },
  clip: { flex: 1, overflow: 'hidden' },
  outline: { borderWidth: 1, borderColor: colors.paper },
  guide: { position: 'absolute', borderColor: colors.paper, opacity: 0.5 },
  columnGuide: {
    left: '33.3%',
    width: '33.4%',
    height: '100%',
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  rowGuide: {
    top: '33.3%',
    width: '100%',
    height: '33.4%',
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  handle: { position: 'absolute', width: SIZE.field, height: SIZE.field },
  left: { left: -MARK_THICKNESS },
  right: { right: -MARK_THICKNESS, alignItems: 'flex-end' },
  top: { top: -MARK_THICKNESS },
  bottom: { bottom: -MARK_THICKNESS, justifyContent: 'flex-end' },
  mark: {
    width: 26,
    height: 26,
    borderRightWidth: MARK_THICKNESS,
    borderBottomWidth: MARK_THICKNESS,
    borderColor: colors.brandAccent,
  },
}));
