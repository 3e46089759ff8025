import { create } from 'zustand';

import type { PhotoStore } from '~/shared/services';

import type { Scan } from './Scan';

/** The scans that have unsaved changes. A draft owns its temporary photo. */
const useDrafts = create<Scan[]>(() => []);

function getOtherDrafts(scanId: string): Scan[] {
  return useDrafts.getState().filter(({ id }) => id !== scanId);
}

export function useScanDraft(scanId: string): Scan | undefined {
  return useDrafts((drafts) => drafts.find(({ id }) => id === scanId));
}

export function getScanDraft(scanId: string): Scan | undefined {
  return useDrafts.getState().find(({ id }) => id === scanId);
}

export function setScanDraft(scan: Scan): void {
  useDrafts.setState([...getOtherDrafts(scan.id), scan], true);
}

export function discardScanDraft(photoStore: PhotoStore, scanId: string): void {
  const photo = getScanDraft(scanId)?.photo;
  useDrafts.setState(getOtherDrafts(scanId), true);
  if (photo?.isTemporary) photoStore.deleteTemporaryFile(photo.uri);
}
