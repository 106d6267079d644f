import { act, render, screen } from '@testing-library/react-native';
import { AppText, GroupedList } from '../../../src/components/ui';

const RESIZE_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 400, height: 150 } } };

// FlashList sets state in an animation frame, which would otherwise fire after the test.
jest.useFakeTimers();

function createList(items: string[]) {
  return (
    <GroupedList
      sections={[{ key: 'all', items }]}
      getKey={(item) => item}
      renderItem={(item) => <AppText>{item}</AppText>}
    />
  );
}

function getCellLayoutHandler(text: string) {
  let node = screen.getByText(text);
  while (!node.props.onLayout && node.parent) node = node.parent;
  return node.props.onLayout;
}

test('ignores a layout event that arrives after its row was removed', () => {
  render(createList(['Basil', 'Cream', 'Lemons']));
  const handleLayout = getCellLayoutHandler('Lemons');
  screen.rerender(createList(['Basil']));

  expect(() => act(() => handleLayout(RESIZE_EVENT))).not.toThrow();
});

test('measures the list again when a row changes height', () => {
  const { measureItemLayout } = jest.requireMock(
    '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
  );
  render(createList(['Basil', 'Cream']));
  measureItemLayout.mockClear();

  act(() => getCellLayoutHandler('Basil')(RESIZE_EVENT));

  expect(measureItemLayout).toHaveBeenCalled();
});
