import { fireEvent, screen } from '@testing-library/react-native';

export function createTouchEvent(x, y, identifier = 'finger') {
  const touch = { identifier, pageX: x, pageY: y, locationX: x, locationY: y };
  return { nativeEvent: { ...touch, changedTouches: [touch] } };
}

/** Draws on the open signature pad. */
export function drawStroke() {
  const canvas = screen.getByLabelText('Signature area');
  fireEvent(canvas, 'responderGrant', createTouchEvent(20, 80));
  fireEvent(canvas, 'responderMove', createTouchEvent(60, 20));
  fireEvent(canvas, 'responderMove', createTouchEvent(140, 70));
  fireEvent(canvas, 'responderRelease', createTouchEvent(140, 70));
}
