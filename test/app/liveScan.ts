import { act, screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';

import { createTestServices } from './createTestServices';
import { renderWithServices } from './renderApp';
import { createTextBlocks } from '../createFakeOcrEngine';

export const LIVE_PATH = '/scan?mode=live';
/** The name of the chip for the fake engine's "12.50" in the default pair. */
export const CHIP_NAME = '€12.50 = $15.63';

const SEVERAL_FRAME_INTERVALS_MS = 350;

/** Opens Live. `text` or `recognize` replaces the fake engine's result. */
export async function renderLive({ text, recognize, ...options } = {}) {
  const services = await createTestServices({ settings: { livePair: 'EURUSD' }, ...options });
  if (text) services.ocrEngine.recognize.mockResolvedValue(createTextBlocks(text));
  if (recognize) services.ocrEngine.recognize.mockImplementation(recognize);
  return renderWithServices(LIVE_PATH, services);
}

/** Waits for as long as a running loop would need to capture more frames. */
export function waitForFrameIntervals() {
  return act(() => delay(SEVERAL_FRAME_INTERVALS_MS));
}

export function findChip() {
  return screen.findByRole('button', { name: CHIP_NAME });
}

export function queryCamera() {
  return screen.queryByTestId('camera-preview', { includeHiddenElements: true });
}
