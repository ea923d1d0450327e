import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createStrokePath, fitStrokes } from './strokes';

const SIZE = { width: 280, height: 112 };

describe('createStrokePath', () => {
  it('curves through the midpoints and ends at the last point', () => {
    const stroke = [
      { x: 0, y: 0 },
      { x: 10, y: 20 },
      { x: 30, y: 0 },
    ];

    expect(createStrokePath(stroke)).toBe(
      'M0.0 0.0Q0.0 0.0 5.0 10.0Q10.0 20.0 20.0 10.0Q30.0 0.0 30.0 0.0l0.1 0',
    );
  });
});

describe('fitStrokes', () => {
  it('centres a small signature without enlarging it', () => {
    const stroke = [
      { x: 500, y: 700 },
      { x: 540, y: 720 },
    ];

    expect(fitStrokes([stroke], SIZE)).toEqual([
      [
        { x: 120, y: 46 },
        { x: 160, y: 66 },
      ],
    ]);
  });

  it('keeps every point inside size', () => {
    const coordinate = fc.integer({ min: -2000, max: 2000 });
    const stroke = fc.array(fc.record({ x: coordinate, y: coordinate }), { minLength: 1 });

    fc.assert(
      fc.property(fc.array(stroke, { minLength: 1 }), (strokes) =>
        fitStrokes(strokes, SIZE)
          .flat()
          .every(({ x, y }) => x > 0 && x < SIZE.width && y > 0 && y < SIZE.height),
      ),
    );
  });
});
