import { screen, waitFor } from '@testing-library/react-native';

import { applyChange } from '@/testing/renderApp';
import { INSPECTION, renderConflict, renderRecordList } from '@/testing/scenarios';
import { goBack, openSyncTab, press } from '@/testing/userActions';

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0);

function renderEditConflict(serverValues) {
  return renderConflict((desktop) => desktop.updateRows('inspections', INSPECTION, serverValues));
}

it('shows the local and the server value side by side', async () => {
  await renderEditConflict({ pressure: '3.8' });

  expect(await screen.findByLabelText('Pressure (bar), Mine: 7.5')).toBeOnTheScreen();
  expect(screen.getByLabelText('Pressure (bar), Server: 3.8')).toBeOnTheScreen();
});

it("lists the user's own changes before fields that only the server changed", async () => {
  await renderEditConflict({ asset_tag: 'B-7' });

  const cells = await screen.findAllByLabelText(/, Mine: /);

  expect(cells.map((cell) => cell.props['aria-label'])).toEqual([
    'Pressure (bar), Mine: 7.5',
    'Asset tag, Mine: Not changed',
  ]);
});

it('shows the fields that are the same on request', async () => {
  await renderEditConflict({ pressure: '3.8' });
  expect(screen.queryByText('Guard rail secure')).toBeNull();

  await press(/fields are the same/);

  expect(screen.getByText('Guard rail secure')).toBeOnTheScreen();
});

it('shows a differing image as an image', async () => {
  await renderConflict((desktop) =>
    desktop.updateRows('inspections', INSPECTION, {
      photo: desktop.addImage({ bytes: JPEG_BYTES, format: 'jpg' }),
    }),
  );

  expect(await screen.findByRole('button', { name: 'View: Photo, Server' })).toBeOnTheScreen();
});

it('"Keep mine" writes my fields and keeps those that only the server changed', async () => {
  const { connector } = await renderEditConflict({ pressure: '3.8', notes: 'Part ordered' });

  await press('Keep mine');

  await waitFor(() =>
    expect(connector.getRows('inspections', INSPECTION)).toMatchObject([
      { pressure: '7.5', notes: 'Part ordered' },
    ]),
  );
});

it('explains an edit of a record that was deleted on the server', async () => {
  await renderConflict((desktop) => desktop.deleteRows('inspections', INSPECTION));

  expect(await screen.findByText(/^This record was deleted in the office/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Pressure (bar), Server: Deleted')).toBeOnTheScreen();
});

it('shows what the server changed in a record that was deleted on the phone', async () => {
  const { connector, services } = await renderRecordList();
  await press('A-1042');
  await applyChange(() => services.network.setConnected(false));
  await press('More actions');
  await press('Delete record');
  await press('Delete');
  await applyChange(() => connector.updateRows('inspections', INSPECTION, { pressure: '3.8' }));
  await applyChange(() => services.network.setConnected(true));

  await goBack();
  await openSyncTab();
  await press('Conflict');

  expect(await screen.findByLabelText('Pressure (bar), Mine: Deleted')).toBeOnTheScreen();
  expect(screen.getByLabelText('Pressure (bar), Server: 3.8')).toBeOnTheScreen();
});
