import { render, screen } from '@testing-library/react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';
import { ScreenFooter } from '../../../src/components/ui/ScreenFooter';

const TAB_BAR_HEIGHT = 100;

function showKeyboard(height: number) {
  const state = { ...KeyboardController.state(), isVisible: true, height };
  jest.mocked(useKeyboardState).mockImplementation((selector) => selector?.(state));
}

test.each([
  { keyboardHeight: 300, expectedHeight: 200 },
  { keyboardHeight: 55, expectedHeight: 0 },
])(
  'takes $expectedHeight points from the body for a keyboard of $keyboardHeight points',
  ({ keyboardHeight, expectedHeight }) => {
    showKeyboard(keyboardHeight);

    render(<ScreenFooter heightBelow={TAB_BAR_HEIGHT} isBodyResized />);

    expect(screen.root).toHaveStyle({ height: expectedHeight });
  },
);
