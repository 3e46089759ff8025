export { syncOfflineData } from './model/syncOfflineData';
export { useDownloadProgress } from './model/downloadProgress';
export { useOfflineHistory } from './model/useOfflineHistory';
export { useOfflineSync } from './model/useOfflineSync';
