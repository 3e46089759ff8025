export {
  clearPendingPhoto,
  replacePendingPhoto,
  usePendingPhoto,
  type PendingPhoto,
} from './model/pendingPhoto';
export { pickPhoto, type PhotoSource } from './model/pickPhoto';
export type { ScanFailure } from './model/ScanError';
export { usePhotoRecovery } from './model/usePhotoRecovery';
export { useScanSubmission } from './model/useScanSubmission';
