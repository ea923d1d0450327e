import { screen, within } from '@testing-library/react-native';

import { applyChange, renderApp } from '@/testing/renderApp';
import { renderQueuedEdit, renderRecordList } from '@/testing/scenarios';
import { openConnection, press, pullToRefresh, typeInto } from '@/testing/userActions';

import { demoForms } from '../../../dev/demo/demoForms';

const [inspectionsForm] = demoForms;

async function renderFormsTab(options = {}) {
  const app = await renderApp({ isPaired: true, ...options });
  await openConnection();
  return app;
}

/** Types into a record, kills the app, and opens the Forms tab again. */
async function renderDraft() {
  const { services, restartApp } = await renderRecordList();
  await press('A-1042');
  await typeInto('Pressure (bar)', '9.9');
  await applyChange(() => services.clock.advance(1_000));
  await restartApp();
  await openConnection();
}

it('lists a form with its name, table, orientation and version', async () => {
  await renderFormsTab();

  const row = within(await screen.findByRole('button', { name: 'Stock count' }));

  for (const detail of ['stock_items', 'Landscape', 'v1']) {
    expect(row.getByText(detail)).toBeOnTheScreen();
  }
});

it('leaves out a form that is only a sub form', async () => {
  await renderFormsTab();

  await screen.findByText('Orders');

  expect(screen.queryByText('order_lines')).toBeNull();
});

it('says when the connector has no forms', async () => {
  await renderFormsTab({ forms: [] });

  expect(await screen.findByText('No forms yet — design one on the desktop')).toBeOnTheScreen();
});

it('fetches the definitions again on a pull to refresh', async () => {
  const { connector } = await renderFormsTab();

  await applyChange(() => connector.setForms([{ ...inspectionsForm, version: 2 }]));
  await pullToRefresh();

  expect(await screen.findByText('v2')).toBeOnTheScreen();
});

it('keeps the list and shows a toast when a refresh fails', async () => {
  const { connector } = await renderFormsTab();

  await applyChange(() => connector.setReachability('unreachable'));
  await pullToRefresh();

  expect(await screen.findByText('Could not refresh')).toBeOnTheScreen();
  expect(screen.getByText('Inspections')).toBeOnTheScreen();
});

it('shows cached forms under the Offline banner after a cold start', async () => {
  const { services, restartApp } = await renderFormsTab();
  await applyChange(() => services.network.setConnected(false));

  await restartApp();
  await openConnection();

  expect(await screen.findByText(/^Offline · your changes are sent/)).toBeOnTheScreen();
  expect(screen.getByText('Inspections')).toBeOnTheScreen();
});

describe('without cached forms', () => {
  function renderUncachedForms(reachability) {
    return renderFormsTab({
      async prepare({ connector, services }) {
        const keys = await services.storage.getAllKeys();
        await services.storage.removeItems(keys.filter((key) => key.includes('forms')));
        connector.setReachability(reachability);
      },
    });
  }

  it('shows a skeleton while they load', async () => {
    await renderUncachedForms('timeout');

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('offers a retry after a failure', async () => {
    const { connector } = await renderUncachedForms('unreachable');
    await screen.findByText('The forms could not be loaded');

    await applyChange(() => connector.setReachability('reachable'));
    await press('Try again');

    expect(await screen.findByText('Inspections')).toBeOnTheScreen();
  });
});

it('shows the licence message once the evaluation has ended', async () => {
  await renderFormsTab({ prepare: ({ connector }) => connector.setLicenceState('expired') });

  expect(await screen.findByText(/^Evaluation ended on the desktop/)).toBeOnTheScreen();
});

it('counts unsent changes on the form and on the Sync tab', async () => {
  await renderQueuedEdit();

  const row = within(await screen.findByRole('button', { name: 'Inspections' }));

  expect(row.getByText('1 queued')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Sync, 1 unsent change' })).toBeOnTheScreen();
});

it('filters a long list by name', async () => {
  const forms = Array.from({ length: 30 }, (_, index) => ({
    ...inspectionsForm,
    id: `site_${index}`,
    name: `Site ${index}`,
  }));
  await renderFormsTab({ forms });

  await typeInto('Search forms', 'site 27');

  expect(screen.getAllByText(/^Site \d+$/)).toHaveLength(1);
});

it('offers a draft after the app was killed', async () => {
  await renderDraft();

  await press('Continue your draft');

  expect(await screen.findByLabelText('Pressure (bar)')).toHaveDisplayValue('9.9');
});

it('discards a draft after confirmation', async () => {
  await renderDraft();

  await press('Discard draft');
  await press('Discard draft');

  await screen.findByText('Inspections');
  expect(screen.queryByText('Continue your draft')).toBeNull();
});
