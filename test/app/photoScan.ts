import { act, screen, within } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { pressButton } from './interactions';
import { API_URL, mockServer } from './mockServer';
import { renderApp } from './renderApp';
import { SAMPLE_SCANS } from '../../dev/backend/sampleScans';

/** Answers `POST /scan` with each of `replies` in turn, then repeats the last. Returns the requests. */
export function mockScanReplies(...replies) {
  const requests = [];
  mockServer.use(
    http.post(`${API_URL}/scan`, async ({ request }) => {
      const createReply = replies[requests.length] ?? replies.at(-1);
      requests.push({ body: await request.json(), headers: Object.fromEntries(request.headers) });
      return createReply();
    })
  );
  return requests;
}

export function createScanReply(kind, overrides = {}) {
  return () => HttpResponse.json({ ...SAMPLE_SCANS[kind], ...overrides });
}

export function createErrorReply(status, code) {
  return () => HttpResponse.json({ code, message: code }, { status });
}

export function createMalformedReply() {
  return () => HttpResponse.json({ items: 'none' });
}

/** Returns the texts of the button that contains `name`, in reading order. */
export function getButtonTexts(name) {
  const texts = within(screen.getByRole('button', { name })).getAllByText(/./);
  return texts.map((text) => text.props.children);
}

export async function scanLibraryPhoto() {
  await pressButton('Choose from library');
  await pressButton('Read prices');
}

export async function waitForScanResult() {
  await screen.findByText('Save to History');
  // FlashList finishes its first layout in the next frame.
  await act(() => new Promise(requestAnimationFrame));
}

/** Scans a photo that the backend reads as the sample of `kind`, and waits for the result. */
export async function renderScanResult(kind, { response, ...appOptions } = {}) {
  mockScanReplies(createScanReply(kind, response));
  const services = await renderApp('/scan', appOptions);
  await scanLibraryPhoto();
  await waitForScanResult();
  return services;
}
