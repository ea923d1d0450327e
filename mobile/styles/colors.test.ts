import { describe, expect, it } from 'vitest';

import { darkColors, lightColors } from './colors';
import { toneColors } from './theme';

const MIN_TEXT_CONTRAST = 4.5;

const SURFACE_TEXTS = ['text', 'secondaryText', 'accent', 'errorText', 'warningText', 'infoText'];
const COLOR_PAIRS = [
  ...['background', 'card', 'inputFill'].flatMap((fill) =>
    SURFACE_TEXTS.map((text) => [text, fill]),
  ),
  ...Object.values(toneColors).map(({ text, fill }) => [text, fill]),
  ['successText', 'card'],
  ['text', 'fill'],
  ['accent', 'selectedSegment'],
  ['onAccent', 'accent'],
  ['onDanger', 'danger'],
  ['onBadge', 'badge'],
  ['onHeader', 'headerStart'],
  ['onHeader', 'headerEnd'],
  ['ink', 'paper'],
  ['onViewfinder', 'viewfinder'],
];

/** WCAG 2 relative luminance of `#rrggbb`. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_, colors) => {
  it.each(COLOR_PAIRS)('%s on %s has a contrast of at least 4.5', (text, fill) => {
    expect(getContrastRatio(colors[text], colors[fill])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
