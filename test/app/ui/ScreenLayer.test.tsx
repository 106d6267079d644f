import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { FormSheet, ScreenLayer } from '../../../src/components/ui';
import { renderInNavigation } from '../../support/app/renderInNavigation';

function Stock({ onRender }: { onRender?: () => void }) {
  onRender?.();
  return <Text>Stock</Text>;
}

// The sheets are siblings of the layer, as they are in the library's portal.
function Layers({ sheetTitles, onRender }: { sheetTitles: string[]; onRender?: () => void }) {
  return (
    <>
      <ScreenLayer>
        <Stock onRender={onRender} />
      </ScreenLayer>
      {sheetTitles.map((title) => (
        <FormSheet key={title} isOpen onClose={jest.fn()} title={title} />
      ))}
    </>
  );
}

function getText(text: string) {
  return screen.getByText(text, { includeHiddenElements: true });
}

/** Reads `aria-hidden` alone: the library's own check also honours `aria-modal`, unlike a phone. */
function isAriaHidden(text: string): boolean {
  for (let element = getText(text).parent; element; element = element.parent) {
    if (element.props['aria-hidden']) return true;
  }
  return false;
}

function startOpening(title: string) {
  fireEvent(getText(title), 'animate', -1, 0);
}

test('hides the screen while a sheet is presented', () => {
  renderInNavigation(<Layers sheetTitles={['Rename']} />);

  startOpening('Rename');

  expect(isAriaHidden('Stock')).toBe(true);
});

test('exposes the screen when the last sheet unmounts', () => {
  renderInNavigation(<Layers sheetTitles={['Rename']} />);
  startOpening('Rename');

  screen.rerender(<Layers sheetTitles={[]} />);

  expect(isAriaHidden('Stock')).toBe(false);
});

test('exposes the screen when the library closes a mounted sheet', () => {
  renderInNavigation(<Layers sheetTitles={['Rename']} />);
  startOpening('Rename');

  fireEvent(getText('Rename'), 'animate', 0, -1);

  expect(isAriaHidden('Stock')).toBe(false);
});

test('exposes only the top one of two sheets', () => {
  renderInNavigation(<Layers sheetTitles={['Rename', 'Confirm']} />);

  startOpening('Rename');
  startOpening('Confirm');

  expect(['Stock', 'Rename', 'Confirm'].map(isAriaHidden)).toEqual([true, true, false]);
});

test('exposes only the lower sheet when the top one unmounts', () => {
  renderInNavigation(<Layers sheetTitles={['Rename', 'Confirm']} />);
  startOpening('Rename');
  startOpening('Confirm');

  screen.rerender(<Layers sheetTitles={['Rename']} />);

  expect(['Stock', 'Rename'].map(isAriaHidden)).toEqual([true, false]);
});

test('does not render the screen again when a sheet is presented', () => {
  const onRender = jest.fn();
  renderInNavigation(<Layers sheetTitles={['Rename']} onRender={onRender} />);

  startOpening('Rename');

  expect(onRender).toHaveBeenCalledTimes(1);
});
