import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

/** Runs the fake timers for `durationMs`, with the promises and renders that they cause. */
export async function advanceTimers(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets pending promises, zero-delay timers and animation frames finish. */
export async function flushUpdates(): Promise<void> {
  // An effect starts only when act() exits, so the work that it begins needs another round.
  for (let roundIndex = 0; roundIndex < 3; roundIndex += 1) await advanceTimers(20);
}

/** Runs `action` inside act(), for anything that changes the app from outside, such as a fake. */
export async function runInApp(action: () => unknown): Promise<void> {
  await act(async () => {
    await action();
  });
  await flushUpdates();
}

export async function pressByRole(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressByRole('button', name);
}

export async function fillField(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

/** Enters a value in the open `FakeDateTimePicker` and confirms it. */
export async function confirmPicker({ date, time }: { date?: string; time?: string }) {
  if (date) await fillField('Picker date', date);
  if (time) await fillField('Picker time', time);
  await pressButton('Confirm picker');
}

export function openUrl(url: string): Promise<void> {
  return runInApp(() => router.push(url));
}
