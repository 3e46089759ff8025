import { screen } from '@testing-library/react-native';

import { fakeCamera } from '@test/app/fakeCamera';
import { pressButton, setForeground, setOnline } from '@test/app/interactions';
import { findChip, queryCamera, renderLive } from '@test/app/liveScan';

describe('Acceptance check 8: Airplane mode, free user', () => {
  it('reads a printed "12.50" and converts it at the stored rate', async () => {
    await setOnline(false);

    await renderLive();

    expect(await findChip()).toHaveTextContent(/\$15\.63/);
  });

  it('shows the age of the stored rates in Live', async () => {
    await setOnline(false);

    await renderLive();

    expect(await screen.findByText(/^Rates from/)).toBeVisible();
  });
});

describe('Acceptance check 12: Camera permission denied', () => {
  beforeEach(() => {
    fakeCamera.permissionStatus = 'denied';
  });

  it('shows the explainer in Live instead of the camera', async () => {
    await renderLive();

    expect(await screen.findByText('Camera access is off')).toBeVisible();
    expect(queryCamera()).toBeNull();
  });

  it('opens the system settings from Live', async () => {
    const { openSystemSettings } = await renderLive();

    await pressButton('Open Settings');

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('starts the camera on return with the permission granted', async () => {
    await renderLive();
    await pressButton('Open Settings');

    await setForeground(false);
    fakeCamera.permissionStatus = 'granted';
    await setForeground(true);

    expect(await findChip()).toBeOnTheScreen();
  });
});
