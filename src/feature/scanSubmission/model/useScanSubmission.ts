import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import type { RequestedScanKind } from '@core/api/scan';
import { setScanDraft, type Scan } from '~/entity/scan';
import { useSettings } from '~/entity/settings';
import { useServices, useStorageMutation } from '~/shared/services';

import { createPhotoScan } from './createPhotoScan';
import { getScanFailure } from './getScanFailure';
import type { PendingPhoto } from './pendingPhoto';
import { recordSuccessfulScan } from './recordSuccessfulScan';
import type { ScanFailure } from './ScanError';
import { requestScan } from '../api/requestScan';

interface ScanSubmission {
  /** From 0 to 1 while a scan runs, otherwise `null`. At 1 the backend is reading the photo. */
  uploadProgress: number | null;
  failure: ScanFailure | null;
  submitPhoto(kind: RequestedScanKind): void;
  /** Aborts a running scan, or clears a failure. */
  resetSubmission(): void;
}

/** Uploads `photo`, and calls `onSuccess` once the result is stored as a draft. */
export function useScanSubmission(photo: PendingPhoto, onSuccess: () => void): ScanSubmission {
  const { apiClient } = useServices();
  const { installationId, homeCurrency, language, lastSourceCurrency } = useSettings();
  const recordScan = useStorageMutation(recordSuccessfulScan).mutate;
  const [uploadProgress, setUploadProgress] = useState(0);
  const abortControllerRef = useRef<AbortController>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function scanPhoto(kind: RequestedScanKind): Promise<Scan> {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    setUploadProgress(0);
    const body = {
      imageBase64: photo.base64,
      kind,
      targetCurrency: homeCurrency,
      language,
      currencyHint: lastSourceCurrency ?? undefined,
    };
    const response = await requestScan(apiClient, {
      body,
      installationId,
      signal: abortControllerRef.current.signal,
      onUploadProgress: ({ progress = 0 }) => setUploadProgress(progress),
    });
    return createPhotoScan(photo, body, response);
  }

  function handleSuccess(scan: Scan): void {
    setScanDraft(scan);
    recordScan(scan);
    onSuccess();
  }

  const { mutate, reset, error, isPending, isSuccess } = useMutation({ mutationFn: scanPhoto });
  return {
    uploadProgress: isPending || isSuccess ? uploadProgress : null,
    failure: error && getScanFailure(error),
    // A callback of `mutate` runs for the last call only, and not after a reset or an unmount.
    submitPhoto: (kind) => mutate(kind, { onSuccess: handleSuccess }),
    resetSubmission() {
      reset();
      abortControllerRef.current?.abort();
    },
  };
}
