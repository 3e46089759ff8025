import { useDatabaseQuery, useStorageMutation } from '~/shared/services';

import {
  getSettings,
  SETTINGS_QUERY_KEY,
  updateSettings,
  type Settings,
} from '../api/settingsQueries';

export function useSettings(): Settings {
  return useDatabaseQuery(SETTINGS_QUERY_KEY, getSettings);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  return useStorageMutation(updateSettings).mutate;
}
