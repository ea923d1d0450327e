import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform, Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ActionSheet } from './ActionSheet';
import { BottomSheet } from './BottomSheet';
import { ConfirmSheet } from './ConfirmSheet';
import { FullScreenOverlay } from './FullScreenOverlay';
import { OverlayHost } from './OverlayHost';
import { TextField } from './TextField';

function renderInHost(content) {
  render(
    <GestureHandlerRootView>
      <OverlayHost>
        <Text>Screen</Text>
        {content}
      </OverlayHost>
    </GestureHandlerRootView>,
  );
}

function NestedLayers() {
  const [layerCount, setLayerCount] = useState(2);
  return (
    <FullScreenOverlay isVisible={layerCount > 0} onClose={() => setLayerCount(0)}>
      <Text>Overlay</Text>
      <BottomSheet isVisible={layerCount > 1} title="Sheet" onClose={() => setLayerCount(1)} />
    </FullScreenOverlay>
  );
}

function DeleteFlow() {
  const [sheet, setSheet] = useState('actions');
  const actions = [{ label: 'Delete', icon: 'trash', onPress: () => setSheet('confirm') }];
  return (
    <>
      <ActionSheet isVisible={sheet === 'actions'} actions={actions} onClose={() => setSheet('')} />
      <ConfirmSheet isVisible={sheet === 'confirm'} title="Delete it?" confirmLabel="Yes" />
    </>
  );
}

function NameSheet() {
  const [name, setName] = useState('');
  return (
    <BottomSheet isVisible onClose={() => {}}>
      <TextField label="Name" value={name} onChangeText={setName} />
    </BottomSheet>
  );
}

afterEach(() => jest.restoreAllMocks());

it('exposes only the top layer to screen readers', () => {
  renderInHost(<NestedLayers />);

  expect(screen.getByText('Sheet')).toBeOnTheScreen();
  expect(screen.queryByText('Overlay')).toBeNull();
  expect(screen.queryByText('Screen')).toBeNull();
});

it('closes a sheet on a press of its backdrop', () => {
  renderInHost(<NestedLayers />);

  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

  expect(screen.queryByText('Sheet', { includeHiddenElements: true })).toBeNull();
  expect(screen.getByText('Overlay')).toBeOnTheScreen();
});

it('opens one sheet while another closes', () => {
  renderInHost(<DeleteFlow />);

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(screen.getByText('Delete it?')).toBeOnTheScreen();
});

it('keeps a controlled input mounted while its owner renders again', () => {
  renderInHost(<NameSheet />);
  const input = screen.getByLabelText('Name');

  fireEvent.changeText(input, 'Depot');

  expect(input).toHaveDisplayValue('Depot');
});

it("closes the top layer on the platform's back action", () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  renderInHost(<NestedLayers />);

  if (Platform.OS === 'android') act(() => addListener.mock.lastCall[1]());
  else fireEvent(screen.getByText('Sheet'), 'accessibilityEscape');

  expect(screen.getByText('Overlay')).toBeOnTheScreen();
});
