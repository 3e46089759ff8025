import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the control with `role` and `name`, and presses it. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  // fireEventAsync would await the handler, which may last until a modal closes.
  await act(async () => void fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function setOnline(isOnline) {
  await act(async () => onlineManager.setOnline(isOnline));
}

export async function setForeground(isForeground) {
  await act(async () => focusManager.setFocused(isForeground));
}

/** Sets the clock to `date`, from where it keeps running. Timers stay real. */
export function setCurrentTime(date) {
  jest.useFakeTimers({
    now: new Date(date),
    advanceTimers: true,
    doNotFake: [
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'requestAnimationFrame',
      'cancelAnimationFrame',
      'setImmediate',
      'clearImmediate',
      'setInterval',
      'clearInterval',
      'setTimeout',
      'clearTimeout',
    ],
  });
}

/** Moves the app to the background and back, with the clock set to `date` in between. */
export async function resumeAppAt(date) {
  await setForeground(false);
  setCurrentTime(date);
  await setForeground(true);
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
