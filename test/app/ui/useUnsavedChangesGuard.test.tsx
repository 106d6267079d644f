import { router, Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import {
  Button,
  navigateBack,
  ScreenLayout,
  useUnsavedChangesGuard,
} from '../../../src/components/ui';

function DirtyFormScreen() {
  const { discardSheet, allowLeaving } = useUnsavedChangesGuard(true);

  function handleSave() {
    allowLeaving();
    navigateBack();
  }

  return (
    <ScreenLayout title="Form" footer={<Button label="Save" onPress={handleSave} />}>
      {discardSheet}
    </ScreenLayout>
  );
}

function openDirtyForm() {
  const app = renderRouter({ _layout: () => <Stack />, index: () => null, form: DirtyFormScreen });
  act(() => router.push('/form'));
  return app;
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

test('stays on a dirty form when the user keeps editing', () => {
  const app = openDirtyForm();
  pressButton('Back');
  pressButton('Keep editing');
  expect(app.getPathname()).toBe('/form');
});

test('leaves a dirty form when the user discards the changes', () => {
  const app = openDirtyForm();
  pressButton('Back');
  pressButton('Discard changes');
  expect(app.getPathname()).toBe('/');
});

test('leaves without asking after allowLeaving', () => {
  const app = openDirtyForm();
  pressButton('Save');
  expect(app.getPathname()).toBe('/');
});
