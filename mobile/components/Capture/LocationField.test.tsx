import { screen } from '@testing-library/react-native';

import { renderItem, saveAndClose } from '@/components/RecordEditor/testing/editorActions';
import { applyChange } from '@/testing/renderApp';
import { goBack, press } from '@/testing/userActions';

import { openCaptureForm } from './testing/openCaptureForm';

const ADD_LOCATION = 'Add current location: Location';

async function startLocatingWithoutSignal() {
  const app = await openCaptureForm();
  app.location.hasSignal = false;
  await press(ADD_LOCATION);
  return app;
}

it('shows the coordinates with their accuracy', async () => {
  await openCaptureForm();

  await press(ADD_LOCATION);

  expect(screen.getByText('51.507351, −0.127758')).toBeOnTheScreen();
  expect(screen.getByText('Accurate to 4 m')).toBeOnTheScreen();
});

it('stores a fresh fix and not one from 20 minutes ago', async () => {
  const { location, clock, saveRecord } = await startLocatingWithoutSignal();
  const timestamp = clock.getNow() - 20 * 60_000;

  await applyChange(() => location.reportFix({ latitude: 1, longitude: 2, timestamp }));
  await applyChange(() => location.reportFix({ latitude: 3, longitude: 4 }));

  expect((await saveRecord()).location).toBe('3.000000,4.000000');
});

it('settles for the most accurate of several coarse fixes', async () => {
  const { location, clock } = await startLocatingWithoutSignal();

  await applyChange(() => {
    for (const accuracyMetres of [900, 65, 200]) location.reportFix({ accuracyMetres });
    clock.advance(8_000);
  });

  expect(screen.getByText('Accurate to 65 m')).toBeOnTheScreen();
});

it('gives up after 30 s without a fix', async () => {
  const { location, clock } = await startLocatingWithoutSignal();

  await applyChange(() => clock.advance(30_000));

  expect(screen.getByText(/^No location found/)).toBeOnTheScreen();
  expect(location.isWatched()).toBe(false);
});

it('says when location is turned off', async () => {
  const { location } = await startLocatingWithoutSignal();

  await applyChange(() => location.reportError());

  expect(screen.getByText(/^Turn on location/)).toBeOnTheScreen();
});

it('goes on searching while another page is shown', async () => {
  const { connector, services } = await renderItem([
    { field: 'Location', type: 'location' },
    { field: 'Notes', pageIndex: 1 },
  ]);
  services.location.hasSignal = false;
  await press(ADD_LOCATION);

  await press('Page 2', 'tab');
  await applyChange(() => services.location.reportFix({ latitude: 3, longitude: 4 }));
  await saveAndClose();

  expect(connector.getRows('items')).toMatchObject([{ Location: '3.000000,4.000000' }]);
});

it('stops watching when the editor closes', async () => {
  const { location } = await startLocatingWithoutSignal();

  await goBack();

  expect(location.isWatched()).toBe(false);
});

it('stays empty with a message when the permission is refused', async () => {
  const { location } = await openCaptureForm();
  location.permission.setAnswer('denied');

  await press(ADD_LOCATION);

  expect(screen.getByText('Location permission needed')).toBeOnTheScreen();
  expect(screen.getByText('Add current location')).toBeOnTheScreen();
});

it('drops the message on return from Settings with the permission granted', async () => {
  const { location, lifecycle } = await openCaptureForm({
    prepare: ({ services }) => services.location.permission.setState('denied'),
  });

  await applyChange(() => lifecycle.setActivity('background'));
  location.permission.setState('granted');
  await applyChange(() => lifecycle.setActivity('active'));

  expect(screen.queryByText('Location permission needed')).toBeNull();
});

it("shows the office's own notation as it is", async () => {
  await openCaptureForm({
    prepare: ({ connector }) => connector.updateRows('visits', {}, { location: '51°30′N 0°7′W' }),
  });

  expect(screen.getByText('51°30′N 0°7′W')).toBeOnTheScreen();
});
