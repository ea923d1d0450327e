import { useRef, useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

import type { Point, Stroke } from './strokes';

interface ActiveTouch {
  identifier: string;
  /** The canvas's position on the page. locationX is unreliable once a touch leaves its view. */
  origin: Point;
  stroke: Stroke;
}

/** Follows one finger on the view that receives `responderProps`. */
export function useStrokeInput(onStroke: (stroke: Stroke) => void) {
  const [activeStroke, setActiveStroke] = useState<Stroke>([]);
  const activeTouch = useRef<ActiveTouch | null>(null);

  function beginStroke(event: GestureResponderEvent) {
    const { identifier, pageX, pageY, locationX, locationY } = event.nativeEvent;
    const origin = { x: pageX - locationX, y: pageY - locationY };
    activeTouch.current = { identifier, origin, stroke: [] };
    extendStroke(event);
    // Returning true stops Android's native gestures from taking over the touch.
    return true;
  }

  function extendStroke({ nativeEvent }: GestureResponderEvent) {
    const touch = activeTouch.current;
    // A second touch is the signer's palm or the hand that holds the phone.
    const moved = nativeEvent.changedTouches.find((each) => each.identifier === touch?.identifier);
    if (!touch || !moved) return;
    const point = { x: moved.pageX - touch.origin.x, y: moved.pageY - touch.origin.y };
    touch.stroke = [...touch.stroke, point];
    setActiveStroke(touch.stroke);
  }

  function endStroke() {
    const stroke = activeTouch.current?.stroke;
    activeTouch.current = null;
    if (stroke?.length) onStroke(stroke);
    setActiveStroke([]);
  }

  const responderProps: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: beginStroke,
    onResponderMove: extendStroke,
    onResponderRelease: endStroke,
    onResponderTerminate: endStroke,
  };

  return { activeStroke, responderProps };
}
