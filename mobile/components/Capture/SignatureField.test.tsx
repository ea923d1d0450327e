import { fireEvent, screen, within } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { press } from '@/testing/userActions';

import { createTouchEvent, drawStroke } from './testing/drawStroke';
import { openCaptureForm } from './testing/openCaptureForm';

async function openSignaturePad(options) {
  const app = await openCaptureForm(options);
  await press('Tap to sign: Signature');
  return app;
}

function getCanvas() {
  return screen.getByLabelText('Signature area');
}

function getPaths(view) {
  return within(view).UNSAFE_queryAllByType(Path);
}

it('disables Done while blank', async () => {
  await openSignaturePad();

  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
});

it('is blank again after Clear', async () => {
  await openSignaturePad();
  drawStroke();

  await press('Clear');

  expect(getPaths(getCanvas())).toHaveLength(0);
});

it('stores a PNG when the image format is JPG', async () => {
  const { connector, saveRecord } = await openSignaturePad({ settings: { imageFormat: 'jpg' } });
  drawStroke();

  await press('Done');

  expect(connector.getImage((await saveRecord()).signature).format).toBe('png');
});

it('captures dark ink on opaque white in the dark theme', async () => {
  await openSignaturePad({ settings: { themeMode: 'dark' } });

  drawStroke();

  const exportView = screen.getByTestId('signature-export', { includeHiddenElements: true });
  expect(exportView).toHaveStyle({ backgroundColor: '#ffffff' });
  expect(getPaths(exportView).map((path) => path.props.stroke)).toEqual(['#1e293b']);
});

it('ignores a second touch during a stroke', async () => {
  await openSignaturePad();

  fireEvent(getCanvas(), 'responderGrant', createTouchEvent(20, 30));
  fireEvent(getCanvas(), 'responderMove', createTouchEvent(999, 999, 'palm'));

  expect(getPaths(getCanvas())[0].props.d).not.toContain('999');
});

it('asks before discarding a signature', async () => {
  await openSignaturePad();
  drawStroke();

  await press('Back');
  await press('Keep signing');

  expect(getPaths(getCanvas())).toHaveLength(1);
});
