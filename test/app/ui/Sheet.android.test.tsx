import { act, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import { FormSheet } from '../../../src/components/ui';
import { renderInNavigation } from '../../support/app/renderInNavigation';

function renderSheet({ isDirty }: { isDirty: boolean }) {
  const onClose = jest.fn();
  renderInNavigation(<FormSheet isOpen onClose={onClose} title="Rename" isDirty={isDirty} />);
  return { onClose };
}

function pressHardwareBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

test('closes on the back button', () => {
  const { onClose } = renderSheet({ isDirty: false });

  pressHardwareBack();

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('keeps the back button from reaching the screen below', () => {
  const handleScreenBack = jest.fn(() => true);
  const subscription = BackHandler.addEventListener('hardwareBackPress', handleScreenBack);
  renderSheet({ isDirty: false });

  pressHardwareBack();
  subscription.remove();

  expect(handleScreenBack).not.toHaveBeenCalled();
});

test('asks before the back button closes a dirty sheet', () => {
  const { onClose } = renderSheet({ isDirty: true });

  pressHardwareBack();

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

test('closes only the top sheet on the back button', () => {
  const { onClose } = renderSheet({ isDirty: true });
  pressHardwareBack();

  pressHardwareBack();

  expect(screen.queryByText('Discard changes?')).not.toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});
