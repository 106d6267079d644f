import { act, fireEvent, screen } from '@testing-library/react-native';
import { KeyboardEvents, type KeyboardEventData } from 'react-native-keyboard-controller';
import { FormSheet, TextField } from '../../../src/components/ui';
import { spacing } from '../../../src/theme';
import { renderInNavigation } from '../../support/app/renderInNavigation';

const KEYBOARD_HEIGHT = 300;

function NameSheet({ name = '' }: { name?: string }) {
  return (
    <FormSheet isOpen onClose={jest.fn()} title="Rename">
      <TextField label="Name" value={name} />
    </FormSheet>
  );
}

function emitKeyboardEvent(eventName: 'keyboardWillShow' | 'keyboardWillHide', height: number) {
  act(() => {
    for (const [name, listener] of jest.mocked(KeyboardEvents.addListener).mock.calls) {
      if (name === eventName) listener({ height } as KeyboardEventData);
    }
  });
}

test('pads its content by the height of the keyboard', () => {
  renderInNavigation(<NameSheet />);

  emitKeyboardEvent('keyboardWillShow', KEYBOARD_HEIGHT);

  expect(screen.getByLabelText('Rename')).toHaveStyle({
    paddingBottom: spacing.md + KEYBOARD_HEIGHT,
  });
});

test('removes the padding when the keyboard starts to hide', () => {
  renderInNavigation(<NameSheet />);
  emitKeyboardEvent('keyboardWillShow', KEYBOARD_HEIGHT);

  emitKeyboardEvent('keyboardWillHide', 0);

  expect(screen.getByLabelText('Rename')).toHaveStyle({ paddingBottom: spacing.md });
});

test('keeps typed text in an input whose new value has not arrived yet', () => {
  renderInNavigation(<NameSheet name="Pest" />);

  fireEvent.changeText(screen.getByLabelText('Name'), 'Pesto');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pesto');
});

test('replaces typed text when the input receives another value', () => {
  renderInNavigation(<NameSheet name="Pest" />);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Pesto');

  screen.rerender(<NameSheet name="Aioli" />);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Aioli');
});
