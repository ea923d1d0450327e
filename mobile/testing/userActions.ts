import { fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';

import { DEV_PAIRING_CODE } from '../../dev/devPairingCode';
import { applyChange, flushUpdates } from './renderApp';

/** Presses the element with `role` whose label, or one of whose texts, matches `name`. */
export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export async function typeInto(label, value) {
  fireEvent.changeText(await screen.findByLabelText(label), value);
  await flushUpdates();
}

/** Pulls down the list of the focused screen. */
export async function pullToRefresh() {
  const lists = screen.UNSAFE_getAllByType('RCTScrollView');
  const list = lists.find((candidate) => !isHiddenFromAccessibility(candidate));
  await applyChange(() => list.props.refreshControl.props.onRefresh());
}

/** From Connections. */
export async function openConnection(name = 'Head office') {
  await press(new RegExp(`^${name}$`));
}

/** From Connections. */
export async function openForm(name) {
  await openConnection();
  await press(name);
}

/** From the Forms tab. */
export async function openSyncTab() {
  await press(/^Sync/, 'tab');
}

export async function goBack() {
  await press('Back');
}

/** From a record list: opens the record, replaces the text of one input and saves. */
export async function editRecord(title, label, value) {
  await press(title);
  await typeInto(label, value);
  await press('Save');
}

/** On the Pair screen. */
export async function submitPairing({
  address = 'office.example.com',
  code = DEV_PAIRING_CODE,
} = {}) {
  await typeInto('Connector address', address);
  await typeInto('Pairing code', code);
  await press('Pair');
}

/** Presses the button named `buttonName` and holds a code in front of the camera. */
export async function scanCode(buttonName, camera, text, symbology = 'code128') {
  await press(buttonName);
  await screen.findByTestId('viewfinder');
  await applyChange(() => camera.scan(text, symbology));
}
