import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from '../../../src/components/ui';

function renderPendingButton() {
  let resolveSave = () => {};
  const onPress = jest.fn(() => new Promise<void>((resolve) => (resolveSave = resolve)));
  render(<Button label="Save" onPress={onPress} />);
  return { onPress, finishSave: () => act(async () => resolveSave()) };
}

function getSaveButton() {
  return screen.getByRole('button', { name: 'Save' });
}

test('is busy while the promise of onPress is pending', () => {
  renderPendingButton();
  fireEvent.press(getSaveButton());
  expect(getSaveButton()).toBeBusy();
});

test('ignores a second press that arrives before the next render', () => {
  const { onPress } = renderPendingButton();
  const button = getSaveButton();
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('accepts a press after the promise resolves', async () => {
  const { onPress, finishSave } = renderPendingButton();
  fireEvent.press(getSaveButton());
  await finishSave();
  fireEvent.press(getSaveButton());
  expect(onPress).toHaveBeenCalledTimes(2);
});
