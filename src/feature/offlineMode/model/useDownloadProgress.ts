import { create } from 'zustand';

/** The completed fraction of the latest offline download, from 0 to 1. */
export const useDownloadProgress = create(() => 0);
