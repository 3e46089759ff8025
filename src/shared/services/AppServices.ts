import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';

import type { WidgetSnapshot } from '@core/widget/widgetSnapshot';

import type { AppDatabase } from '../database';
import type { Billing } from './Billing';
import type { OcrEngine } from './OcrEngine';
import type { PhotoStore } from './PhotoStore';

export interface AdSlotProps {
  placement: 'convert' | 'history';
}

/** The services that the operating system provides. */
export interface DeviceServices {
  database: AppDatabase;
  ocrEngine: OcrEngine;
  photoStore: PhotoStore;
  shareCsvFile(fileName: string, content: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Stores `snapshot` and shows it in the widgets and on the watch. */
  publishWidgetSnapshot(snapshot: WidgetSnapshot): Promise<void>;
}

/** Everything that has a stand-in. An entry point builds it and hands it to `AppRoot`. */
export interface AppServices extends DeviceServices {
  apiClient: AxiosInstance;
  queryClient: QueryClient;
  billing: Billing;
  AdSlot: ComponentType<AdSlotProps>;
}

/** What a write needs: the database, and the cache through which screens read it. */
export type StorageServices = Pick<AppServices, 'database' | 'queryClient'>;

export type GetServices = () => Promise<AppServices>;
