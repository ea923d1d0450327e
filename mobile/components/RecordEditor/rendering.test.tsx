import { typeInto } from '@/testing/userActions';

import { renderItem } from './testing/editorActions';

const mockRenderedIds = new Set();

// Puts a Profiler around each control and changes nothing else.
jest.mock('./controls/ControlView', () => {
  const { Profiler } = jest.requireActual('react');
  const actual = jest.requireActual('./controls/ControlView');
  return {
    ControlView: (props) => (
      <Profiler id={props.control.id} onRender={(id) => mockRenderedIds.add(id)}>
        <actual.ControlView {...props} />
      </Profiler>
    ),
  };
});

it('renders only the typed control and its dependants in a form of 200 controls', async () => {
  await renderItem([
    ...Array.from({ length: 198 }, (_, index) => ({ field: `Input ${index}`, dataType: 'int' })),
    { id: 'dependant', type: 'formula', expression: '[Input 100]*2' },
    { id: 'independent', type: 'formula', expression: '[Input 7]*2' },
  ]);
  expect(mockRenderedIds.size).toBe(200);
  mockRenderedIds.clear();
  await typeInto('Input 100', '4');
  await typeInto('Input 100', '42');
  expect([...mockRenderedIds].sort()).toEqual(['Input 100', 'dependant']);
});
