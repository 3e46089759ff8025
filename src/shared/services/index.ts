export type {
  AdSlotProps,
  AppServices,
  DeviceServices,
  GetServices,
  StorageServices,
} from './AppServices';
export { FREE_ENTITLEMENT } from './Billing';
export type { Billing, Entitlement, Plan, PlanId, PurchaseResult } from './Billing';
export { createApiClient } from './createApiClient';
export { createQueryClient } from './createQueryClient';
export type { OcrEngine, OcrScript } from './OcrEngine';
export type { PhotoStore } from './PhotoStore';
export { useServices } from './ServicesContext';
export { ServicesProvider, type ServicesProviderProps } from './ServicesProvider';
export { useDatabaseQuery } from './useDatabaseQuery';
export { useStorageMutation } from './useStorageMutation';
