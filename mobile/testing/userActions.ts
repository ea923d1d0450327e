import { fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';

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
