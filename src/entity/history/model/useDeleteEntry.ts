import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useStorageMutation } from '~/shared/services';
import { ACTION_TOAST_DURATION_MS, showToast } from '~/shared/ui';

import { purgeDeletedEntries, setEntryDeleted } from '../api/deletionQueries';

/** Outlasts the Undo toast and its exit animation. */
const PURGE_DELAY_MS = ACTION_TOAST_DURATION_MS + 1000;

/** Returns a function that deletes an entry, with Undo. */
export function useDeleteEntry(): (id: string) => void {
  const { t } = useTranslation();
  const { mutate: setDeleted, submittedAt } = useStorageMutation(setEntryDeleted);
  const { mutate: purgeEntries } = useStorageMutation(purgeDeletedEntries);

  useEffect(() => {
    if (submittedAt === 0) return;
    const timer = setTimeout(() => purgeEntries(), PURGE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [submittedAt, purgeEntries]);

  return function deleteEntry(id) {
    const undo = { label: t('common.undo'), onPress: () => setDeleted({ id, isDeleted: false }) };
    setDeleted(
      { id, isDeleted: true },
      { onSuccess: () => showToast({ message: t('history.deleted'), action: undo }) }
    );
  };
}
