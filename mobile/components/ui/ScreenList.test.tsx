import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ScreenList } from './ScreenList';

const ROW_COUNT = 10_000;
const ROW_HEIGHT = 100;
const VIEWPORT = { width: 390, height: 800 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('keeps a bounded number of rows mounted while scrolling through 10,000', () => {
  render(
    <ScreenList
      testID="list"
      data={Array.from({ length: ROW_COUNT }, (_, index) => ({ id: String(index) }))}
      renderItem={({ item }) => <Text testID="row">{item.id}</Text>}
      getItemLayout={(_, index) => ({ index, length: ROW_HEIGHT, offset: index * ROW_HEIGHT })}
    />,
  );
  const list = screen.getByTestId('list');
  const contentSize = { width: VIEWPORT.width, height: ROW_COUNT * ROW_HEIGHT };
  fireEvent(list, 'layout', { nativeEvent: { layout: VIEWPORT } });
  fireEvent(list, 'contentSizeChange', contentSize.width, contentSize.height);

  for (const index of [500, 5_000, 9_990]) {
    const contentOffset = { x: 0, y: index * ROW_HEIGHT };
    fireEvent.scroll(list, {
      nativeEvent: { contentOffset, contentSize, layoutMeasurement: VIEWPORT },
    });
    for (let batch = 0; batch < 10; batch += 1) act(() => jest.advanceTimersByTime(100));

    expect(screen.getByText(String(index))).toBeOnTheScreen();
    expect(screen.getAllByTestId('row').length).toBeLessThan(80);
  }
});
