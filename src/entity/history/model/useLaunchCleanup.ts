import { useEffect } from 'react';

import { logError } from '~/shared/lib/logError';
import { useServices } from '~/shared/services';

import { deleteOrphanedPhotos, purgeDeletedEntries } from '../api/deletionQueries';

/** Removes what the app left behind when it was terminated during a save or an Undo period. */
export function useLaunchCleanup(): void {
  const services = useServices();
  useEffect(() => {
    try {
      purgeDeletedEntries(services);
      deleteOrphanedPhotos(services);
    } catch (error) {
      logError('History cleanup failed', error);
    }
  }, [services]);
}
