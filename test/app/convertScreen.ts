import { act, fireEvent, fireEventAsync, screen, within } from '@testing-library/react-native';

import { pressButton, pressControl } from './interactions';

export function findRow(code) {
  return screen.findByTestId(`row-${code}`);
}

export async function findRowText(code, text) {
  return within(await findRow(code)).findByText(text);
}

export function getRowCodes() {
  return screen.getAllByTestId(/^row-/).map((row) => row.props.testID.replace('row-', ''));
}

/** Taps the row of `code` and returns its field. */
export async function focusRow(code) {
  await fireEventAsync.press(await findRow(code));
  return screen.findByLabelText(/^Amount in/);
}

export async function typeAmount(code, text) {
  await fireEventAsync.changeText(await focusRow(code), text);
}

export async function pressMenuItem(code, name) {
  const row = await findRow(code);
  await act(async () => fireEvent(row, 'longPress'));
  await pressButton(name);
}

export function toggleCalculator() {
  return pressControl('switch', 'Calculator');
}

export async function pressKeys(keys) {
  for (const key of keys) await fireEventAsync.press(screen.getAllByText(key).at(-1));
}
