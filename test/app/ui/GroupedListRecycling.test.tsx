import { render, screen } from '@testing-library/react-native';
import { AppText, GroupedList } from '../../../src/components/ui';

const { measureItemLayout } = jest.requireMock(
  '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
);
const HALF_VIEWPORT_LAYOUT = { x: 0, y: 0, width: 400, height: 6000 };

// FlashList sets state in an animation frame, which would otherwise fire after the test.
jest.useFakeTimers();

function createList(items: string) {
  return (
    <GroupedList
      sections={[{ key: 'all', items: [...items] }]}
      getKey={(item) => item}
      renderItem={(item) => <AppText>{item}</AppText>}
    />
  );
}

test('renders shorter data without an error after rows have left the viewport', () => {
  // React reports an error that it recovered from as an uncaught exception.
  const emitProcessEvent = jest.spyOn(process, 'emit');
  render(createList('abcdefgh'));
  measureItemLayout.mockReturnValue(HALF_VIEWPORT_LAYOUT);
  screen.rerender(createList('abcdefgh'));

  screen.rerender(createList('abcdef'));
  screen.rerender(createList('cdegh'));

  expect(emitProcessEvent).not.toHaveBeenCalledWith('uncaughtException', expect.anything());
});
