import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { applyChange } from '@/testing/renderApp';
import { press } from '@/testing/userActions';

import { FAKE_IMAGE_URIS } from '../../../dev/fakes/fakeImageUris';
import { openCaptureForm } from './testing/openCaptureForm';

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

async function takePhoto() {
  await press('Take photo: Photo');
  await press('Capture');
}

function storePhoto({ connector }) {
  const photo = connector.addImage({ bytes: JPEG_BYTES, format: 'jpg' });
  connector.updateRows('visits', { id: '1' }, { photo });
}

describe('the camera', () => {
  it('stores a photo with the size and format of the settings', async () => {
    const app = await openCaptureForm({ settings: { imageMaxPx: 800, imageFormat: 'png' } });

    await takePhoto();
    await press('Use photo');
    const { photo } = await app.saveRecord();

    expect(app.imageEncoder.encodings).toEqual([{ maxPx: 800, format: 'png' }]);
    expect(app.connector.getImage(photo).format).toBe('png');
  });

  it('returns to the viewfinder on Retake', async () => {
    const { camera } = await openCaptureForm();
    await takePhoto();

    await press('Retake');

    expect(camera.isRunning()).toBe(true);
    expect(screen.getByRole('button', { name: 'Capture' })).toBeEnabled();
  });

  it('deletes its temporary files when it is closed', async () => {
    const { imageEncoder } = await openCaptureForm({ settings: { imageFormat: 'png' } });
    await takePhoto();

    await press('Close');

    expect(imageEncoder.deletedUris).toEqual([FAKE_IMAGE_URIS.jpg, FAKE_IMAGE_URIS.png]);
  });

  it('refuses a photo over 5 MB until it is made smaller', async () => {
    const { imageEncoder } = await openCaptureForm();
    imageEncoder.bytesPerPixel.jpg = 3;
    await takePhoto();
    expect(screen.getByText('This photo is 5.5 MB, and the limit is 5 MB.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Use photo' })).toBeNull();

    await press('Make smaller');

    expect(screen.getByRole('button', { name: 'Use photo' })).toBeEnabled();
  });

  it('reports a failed shot', async () => {
    const { camera } = await openCaptureForm();
    camera.photo = null;

    await takePhoto();

    expect(screen.getByText('The photo could not be taken. Try again.')).toBeOnTheScreen();
  });

  it('keeps the photo in review when it cannot be stored', async () => {
    const { files } = await openCaptureForm();
    files.importFile = () => Promise.reject(new Error('disk is full'));
    await takePhoto();

    await press('Use photo');

    expect(screen.getByText('This phone could not store the change')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use photo' })).toBeEnabled();
  });

  it('is disabled, with a Settings link, once it is refused', async () => {
    const { camera } = await openCaptureForm();
    camera.permission.setAnswer('denied');

    await press('Take photo: Photo');
    await press('Back');

    expect(screen.getByRole('button', { name: 'Take photo: Photo' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });
});

describe('a stored photo', () => {
  it('opens full screen', async () => {
    await openCaptureForm({ prepare: storePhoto });

    await press('View: Photo');

    expect(screen.getByLabelText('Photo').props.source.uri).toMatch(/^data:image\/jpeg/);
  });

  it('is cleared by Remove', async () => {
    const { saveRecord } = await openCaptureForm({ prepare: storePhoto });

    await press('Remove: Photo');

    expect((await saveRecord()).photo).toBeNull();
  });

  it('says when it cannot be decoded', async () => {
    await openCaptureForm({ prepare: storePhoto });

    fireEvent(screen.UNSAFE_getByType(Image), 'error');

    expect(screen.getByText('This image could not be shown')).toBeOnTheScreen();
  });

  it('waits for the network when it is not cached', async () => {
    const { network } = await openCaptureForm({
      prepare: storePhoto,
      isOffline: true,
    });
    expect(screen.getByText('Connect to see this image')).toBeOnTheScreen();

    await applyChange(() => network.setConnected(true));

    expect(await screen.findByRole('button', { name: 'View: Photo' })).toBeOnTheScreen();
  });
});
