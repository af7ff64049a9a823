import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { type ComposedGesture, Gesture, GestureDetector } from 'react-native-gesture-handler';

import { DEFAULT_POSITION, type IconPosition } from '../icon-job';
import { updateIconDraft, updateIconJob, useIconJob } from '../icon-store';
import { applyGesture } from '../position-fields';

/** The three gestures overlap, so they share one change, which is saved when the last of them ends. */
function createPositionGesture(canvasSide: number): ComposedGesture {
  let change = DEFAULT_POSITION;
  let activeCount = 0;

  function updateChange(values: Partial<IconPosition>): void {
    change = { ...change, ...values };
    updateIconDraft(applyGesture(useIconJob.getState(), change));
  }

  function startGesture(): void {
    activeCount++;
  }

  function endGesture(): void {
    activeCount--;
    if (activeCount > 0) return;
    updateIconJob(applyGesture(useIconJob.getState(), change));
    change = DEFAULT_POSITION;
  }

  // The Worklets plugin turns a callback that is chained directly to Gesture.Pan() into a worklet with a copy of `change`.
  const pan = Gesture.Pan().averageTouches(true).withTestId('pan');
  const pinch = Gesture.Pinch().withTestId('pinch');
  const rotation = Gesture.Rotation().withTestId('rotation');
  pan.onChange(({ changeX, changeY }) =>
    updateChange({ offsetX: change.offsetX + changeX / canvasSide, offsetY: change.offsetY + changeY / canvasSide }),
  );
  pinch.onChange(({ scaleChange }) => updateChange({ scale: change.scale * scaleChange }));
  rotation.onChange(({ rotationChange }) =>
    updateChange({ rotationDeg: change.rotationDeg + (rotationChange * 180) / Math.PI }),
  );

  for (const gesture of [pan, pinch, rotation]) gesture.runOnJS(true).onStart(startGesture).onEnd(endGesture);
  return Gesture.Simultaneous(pan, pinch, rotation);
}

/** Lets drag, pinch and rotation on `children` change the same values as the Position sliders. */
export function PositionGestures({ canvasSide, children }: PropsWithChildren<{ canvasSide: number }>): ReactElement {
  const gesture = useMemo(() => createPositionGesture(canvasSide), [canvasSide]);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
