import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import { playHaptic } from '../../services/haptics';

/** A shorter touch scrolls the page instead of reading the chart. */
export const PRESS_DELAY_MS = 150;

/** A chart's press-to-read gesture. Calls `onPress` with the finger's x, and with null on release. */
export function createPressGesture(onPress: (x: number | null) => void): PanGesture {
  return Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(PRESS_DELAY_MS)
    .onStart(({ x }) => {
      playHaptic('selection');
      onPress(x);
    })
    .onUpdate(({ x }) => onPress(x))
    .onFinalize(() => onPress(null));
}
