import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { applyChange, renderApp } from '@/testing/renderApp';
import { INSPECTION, renderRecordList } from '@/testing/scenarios';
import { editRecord, openForm, press, pullToRefresh } from '@/testing/userActions';

import { createDemoRows } from '../../../dev/demo/createDemoRows';
import { demoForms } from '../../../dev/demo/demoForms';

const getLoadedRecords = () => screen.getByTestId('record-list').props.data;

async function reachListEnd() {
  await applyChange(() => fireEvent(screen.getByTestId('record-list'), 'endReached'));
}

describe('rows', () => {
  it('shows the list columns, with lookup texts, and the last update', async () => {
    await renderRecordList();

    const row = within(await screen.findByRole('button', { name: 'A-1042' }));

    expect(row.getByText('Pump house 4 · Pass')).toBeOnTheScreen();
    expect(row.getByText(/^Updated Nov \d, 2026, .+ by \w+/)).toBeOnTheScreen();
  });

  it('marks a record with a queued change', async () => {
    const { services } = await renderRecordList();
    await applyChange(() => services.network.setConnected(false));

    await editRecord('A-1042', 'Pressure (bar)', '7.5');

    const row = within(await screen.findByRole('button', { name: 'Queued' }));
    expect(row.getByText('A-1042')).toBeOnTheScreen();
    expect(row.getByText(/^Changed on this phone/)).toBeOnTheScreen();
  });

  it('follows a change made on the desktop', async () => {
    const { connector } = await renderRecordList();
    await screen.findByText('A-1042');

    await applyChange(() => connector.updateRows('inspections', INSPECTION, { asset_tag: 'B-7' }));

    expect(await screen.findByText('B-7')).toBeOnTheScreen();
  });

  it('reverses the order, and remembers that across a restart', async () => {
    const { restartApp } = await renderRecordList();

    await press('Show newest first');
    await restartApp();
    await openForm('Inspections');

    const [firstRow] = await screen.findAllByTestId('record-row');
    expect(firstRow).toHaveTextContent(/^A-1358/);
  });
});

describe('paging', () => {
  it('loads 50 records at a time', async () => {
    await renderRecordList();
    await waitFor(() => expect(getLoadedRecords()).toHaveLength(50));

    await reachListEnd();

    await waitFor(() => expect(getLoadedRecords()).toHaveLength(100));
  });

  it('shows a spinner while the next page loads', async () => {
    const { connector } = await renderRecordList();
    await applyChange(() => connector.setReachability('timeout'));

    await reachListEnd();

    expect(await screen.findByLabelText('Loading more records')).toBeOnTheScreen();
  });
});

describe('states', () => {
  it('shows a skeleton during a first load', async () => {
    await renderRecordList('Inspections', {
      prepare: ({ connector }) => connector.setReachability('timeout'),
    });

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('says when the table is empty', async () => {
    await renderRecordList('Inspections', {
      rowsByTable: { ...createDemoRows(), inspections: [] },
    });

    expect(await screen.findByText('No records yet')).toBeOnTheScreen();
  });

  it('shows cached pages under the Offline banner after a cold start', async () => {
    const { services, restartApp } = await renderRecordList();
    await screen.findByText('A-1042');
    await applyChange(() => services.network.setConnected(false));

    await restartApp();
    await openForm('Inspections');

    expect(await screen.findByText(/^Offline · showing records saved/)).toBeOnTheScreen();
    expect(screen.getByText('A-1042')).toBeOnTheScreen();
  });

  it('still offers a new record when offline without a cache', async () => {
    const { services } = await renderApp({ isPaired: true });
    await applyChange(() => services.network.setConnected(false));

    await openForm('Inspections');

    expect(await screen.findByText('You are offline')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'New record' })).toBeOnTheScreen();
  });

  it('keeps the rows and gives the reason when a refresh fails', async () => {
    const { connector } = await renderRecordList();
    await applyChange(() => connector.setReachability('unreachable'));

    await pullToRefresh();

    expect(await screen.findByText('The connector cannot be reached')).toBeOnTheScreen();
    expect(screen.getByText('A-1042')).toBeOnTheScreen();
  });

  it('says that a form is read-only and offers no new record', async () => {
    const forms = demoForms.map((form) => ({ ...form, readOnly: true }));

    await renderRecordList('Inspections', { forms });

    expect(await screen.findByText(/^Read-only · /)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'New record' })).toBeNull();
  });

  it('says when the form was removed on the desktop', async () => {
    const { connector } = await renderRecordList();

    await applyChange(() => connector.setForms([]));
    await pullToRefresh();

    expect(await screen.findAllByText('This form was removed on the desktop')).not.toHaveLength(0);
  });
});
