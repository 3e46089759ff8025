import { openSettings } from 'expo-linking';

import type { DeviceServices } from '~/shared/services';

import { createDevicePhotoStore } from './createDevicePhotoStore';
import { publishWidgetSnapshot } from './homeWidget/publishWidgetSnapshot';
import { mlKitOcrEngine } from './mlKitOcrEngine';
import { openDeviceDatabase } from './openDeviceDatabase';
import { shareCsvFile } from './shareCsvFile';

export function createDeviceServices(): DeviceServices {
  return {
    database: openDeviceDatabase(),
    ocrEngine: mlKitOcrEngine,
    photoStore: createDevicePhotoStore(),
    shareCsvFile,
    openSystemSettings: openSettings,
    publishWidgetSnapshot,
  };
}
