import type { AxiosInstance } from 'axios';

import type { DeviceServices } from '~/shared/services';
import { showToast } from '~/shared/ui';

import { createBrowserOcrEngine } from './createBrowserOcrEngine';
import { createBrowserPhotoStore } from './createBrowserPhotoStore';
import { emulateFontScale } from './emulateFontScale';
import { emulatePhoneCamera } from './emulatePhoneCamera';
import { loadBrowserFonts } from './loadBrowserFonts';
import { openBrowserDatabase } from './openBrowserDatabase';
import { preventToolbarFocus } from './preventToolbarFocus';

async function downloadCsvFile(fileName: string, content: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
  link.download = fileName;
  link.click();
}

/** Builds the stand-ins for the services that only a phone has. */
export async function createBrowserServices(apiClient: AxiosInstance): Promise<DeviceServices> {
  emulateFontScale();
  emulatePhoneCamera();
  preventToolbarFocus();
  const [database, photoStore] = await Promise.all([
    openBrowserDatabase(),
    createBrowserPhotoStore(),
    loadBrowserFonts(),
  ]);
  return {
    database,
    photoStore,
    ocrEngine: createBrowserOcrEngine(apiClient),
    shareCsvFile: downloadCsvFile,
    publishWidgetSnapshot: async (snapshot) =>
      localStorage.setItem('widgetSnapshot', JSON.stringify(snapshot)),
    openSystemSettings: async () =>
      showToast({ message: 'Allow the camera in the site settings of your browser.' }),
  };
}
