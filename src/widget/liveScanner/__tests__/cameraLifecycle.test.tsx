import { act, screen, waitFor } from '@testing-library/react-native';

import { fakeCamera } from '@test/app/fakeCamera';
import {
  pressButton,
  pressControl,
  resumeAppAt,
  setCurrentTime,
  setForeground,
} from '@test/app/interactions';
import { findChip, queryCamera, renderLive, waitForFrameIntervals } from '@test/app/liveScan';
import { createTextBlocks } from '@test/createFakeOcrEngine';
import { createDeferred } from '@test/server/createDeferred';
import { getUsage } from '~/entity/entitlement';
import { paywall } from '~/feature/featureGate';

function openPicker() {
  return pressButton('Convert from: EUR');
}

function openPaywall() {
  return act(async () => void paywall.openModal(null));
}

async function rejectFrame() {
  throw new Error('Text recognition failed');
}

const INTERRUPTIONS = [
  ['a picker', openPicker, () => pressButton('Close')],
  ['the Paywall', openPaywall, () => pressButton('Close')],
  ['the background or the lock screen', () => setForeground(false), () => setForeground(true)],
];

describe('the camera permission request', () => {
  it.each([
    ['granted', 'Tap the price to freeze it'],
    ['denied', 'Camera access is off'],
  ])('leads from %s to "%s"', async (promptResult, expectedText) => {
    Object.assign(fakeCamera, { permissionStatus: 'undetermined', promptResult });
    await renderLive();

    await pressButton('Continue');

    expect(await screen.findByText(expectedText)).toBeVisible();
  });
});

describe('Live frames', () => {
  it('keeps one frame in flight, also across a restart of the camera', async () => {
    const recognition = createDeferred();
    const { ocrEngine } = await renderLive({ recognize: () => recognition.promise });
    await waitFor(() => expect(ocrEngine.recognize).toHaveBeenCalled());

    await setForeground(false);
    await setForeground(true);
    await waitForFrameIntervals();

    expect(fakeCamera.takePictureAsync).toHaveBeenCalledTimes(1);
    recognition.resolve([]);
  });

  it.each([
    ['on another tab', () => pressControl('tab', 'Settings')],
    ['under a picker', openPicker],
    ['in the background', () => setForeground(false)],
  ])('stops the camera and the loop %s', async (_description, leaveLive) => {
    await renderLive();
    await findChip();

    await leaveLive();
    fakeCamera.takePictureAsync.mockClear();
    await waitForFrameIntervals();

    expect(queryCamera()).toBeNull();
    expect(fakeCamera.takePictureAsync).not.toHaveBeenCalled();
  });

  it.each([
    ['is recognized', async () => []],
    ['fails', rejectFrame],
  ])('deletes the file of each frame that %s', async (_description, recognize) => {
    const { ocrEngine, photoStore } = await renderLive({ recognize });
    await waitFor(() => expect(ocrEngine.recognize.mock.calls.length).toBeGreaterThan(1));

    await setForeground(false);

    const frameUris = ocrEngine.recognize.mock.calls.map(([frame]) => frame.uri);
    expect(photoStore.deleteTemporaryFile.mock.calls.flat()).toEqual(frameUris);
  });

  it('releases the native picture of a frame', async () => {
    const picture = { width: 720, height: 1280, release: jest.fn() };
    fakeCamera.takePictureAsync.mockResolvedValueOnce(picture);

    await renderLive();
    await findChip();

    expect(picture.release).toHaveBeenCalledTimes(1);
  });

  it('scans again after repeated engine errors and Retry', async () => {
    const { ocrEngine } = await renderLive({ recognize: rejectFrame });
    await screen.findByText('The scanner stopped');
    ocrEngine.recognize.mockResolvedValue(createTextBlocks('12.50'));

    await pressButton('Retry');

    expect(await findChip()).toBeOnTheScreen();
  });
});

describe('Live sessions', () => {
  it('counts a session once the camera starts', async () => {
    await renderLive();

    expect(await screen.findByText('Works offline · 9 of 10 sessions left')).toBeVisible();
  });

  it.each([
    ['Camera access is off', { permissionStatus: 'denied' }],
    ['No image leaves your phone', { permissionStatus: 'undetermined' }],
    ['The scanner stopped', { mountError: { message: 'Camera in use' } }],
  ])('counts no session that ends at "%s"', async (expectedText, cameraState) => {
    Object.assign(fakeCamera, cameraState);

    const { database } = await renderLive();
    await screen.findByText(expectedText);

    expect(getUsage(database).liveSessions).toBe(0);
  });

  it.each(INTERRUPTIONS)(
    'counts no session on return from %s',
    async (_name, leaveLive, returnToLive) => {
      const { database } = await renderLive();
      await findChip();

      await leaveLive();
      await returnToLive();
      await findChip();

      expect(getUsage(database).liveSessions).toBe(1);
    }
  );

  it.each([
    ['mode', ['AI Photo', 'Live']],
    ['tab', ['Settings', 'Scan', 'Live']],
  ])('counts a new session on entry from another %s', async (_name, tabNames) => {
    await renderLive();
    await findChip();

    for (const tabName of tabNames) await pressControl('tab', tabName);

    expect(await screen.findByText('Works offline · 8 of 10 sessions left')).toBeVisible();
  });

  it.each(INTERRUPTIONS)(
    'continues the tenth session after %s',
    async (_name, leaveLive, returnToLive) => {
      await renderLive({ usage: { liveSessions: 9 } });
      await screen.findByText(/^Last free session/);

      await leaveLive();
      await returnToLive();

      expect(await findChip()).toBeOnTheScreen();
    }
  );

  it('opens the Paywall instead of the camera at the eleventh session', async () => {
    await renderLive({ usage: { liveSessions: 10 } });

    expect(await screen.findByText(/used this week's 10 free Live sessions/)).toBeVisible();
    expect(fakeCamera.takePictureAsync).not.toHaveBeenCalled();
  });

  it('shows the reset date when the Paywall is closed', async () => {
    setCurrentTime('2027-01-09T12:00:00');
    await renderLive({ usage: { liveSessions: 10 } });

    await pressButton('Close');

    expect(await screen.findByText('None left · resets Jan 11')).toBeVisible();
  });

  it('starts the blocked session after a purchase', async () => {
    await renderLive({ usage: { liveSessions: 10 } });

    await pressButton('Continue');
    await pressButton('Done');

    expect(await findChip()).toBeOnTheScreen();
  });

  it('starts the blocked session on Monday without a relaunch', async () => {
    setCurrentTime('2027-01-10T23:50:00');
    await renderLive({ usage: { liveSessions: 10 } });
    await pressButton('Close');

    await resumeAppAt('2027-01-11T00:01:00');

    expect(await screen.findByText('Works offline · 9 of 10 sessions left')).toBeVisible();
  });
});
