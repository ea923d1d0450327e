import { screen } from '@testing-library/react-native';

import { applyChange, renderApp } from '@/testing/renderApp';
import { openForm, press } from '@/testing/userActions';

async function openListScanner(prepareCamera = () => undefined) {
  const { services } = await renderApp({ isPaired: true });
  prepareCamera(services.camera);
  await openForm('Stock count');
  await press('Scan a code');
  return services;
}

async function openPairingScanner() {
  const { services } = await renderApp();
  await press('Add connection');
  await press('Scan pairing code');
  return services;
}

it('accepts a code once, however often the camera reports it', async () => {
  const { camera, haptics } = await openListScanner();

  await applyChange(() => ['SK-201', 'SK-201'].forEach((code) => camera.scan(code)));

  expect(haptics.signals).toEqual(['success']);
  expect(camera.isRunning()).toBe(false);
});

it('reads a UPC-A code reported as EAN-13 as its 12 digits', async () => {
  const { camera } = await openListScanner();

  await applyChange(() => camera.scan('0071234000562', 'ean13'));

  expect(screen.getByDisplayValue('071234000562')).toBeOnTheScreen();
});

it('goes on scanning after a rejected code, and signals it once', async () => {
  const { camera, haptics } = await openPairingScanner();

  await applyChange(() => camera.scan('A-1042'));
  await applyChange(() => camera.scan('A-1042'));

  expect(screen.getByText(/not a .*pairing code/)).toBeOnTheScreen();
  expect(haptics.signals).toEqual(['error']);
  expect(camera.isRunning()).toBe(true);
});

it('switches the torch on', async () => {
  const { camera } = await openListScanner();

  await press('Torch');

  expect(camera.isTorchOn()).toBe(true);
});

it('links to Settings when the camera is refused', async () => {
  const { system } = await openListScanner((camera) => camera.permission.setAnswer('denied'));

  await press('Open Settings');

  expect(system.openSettingsCallCount).toBe(1);
});

it('starts on return from Settings with the camera allowed', async () => {
  const { camera, lifecycle } = await openListScanner((fake) =>
    fake.permission.setAnswer('denied'),
  );

  await applyChange(() => lifecycle.setActivity('background'));
  camera.permission.setState('granted');
  await applyChange(() => lifecycle.setActivity('active'));

  expect(camera.isRunning()).toBe(true);
});

it('can restart a camera that failed', async () => {
  const { camera } = await openListScanner((fake) => (fake.isWorking = false));
  expect(screen.getByText('The camera did not start')).toBeOnTheScreen();

  camera.isWorking = true;
  await press('Try again');

  expect(camera.isRunning()).toBe(true);
});
