import type { ScanFailure } from '~/feature/scanSubmission';
import type { IconName } from '~/shared/ui';

interface FailurePresentation {
  icon: IconName;
  /** `retry` uploads the same photo again; `retake` needs another one. */
  recovery: 'retry' | 'retake' | null;
}

export const FAILURE_PRESENTATIONS: Record<ScanFailure, FailurePresentation> = {
  noPrices: { icon: 'receipt-outline', recovery: 'retake' },
  invalidOutput: { icon: 'receipt-outline', recovery: 'retake' },
  photoRejected: { icon: 'image-outline', recovery: 'retake' },
  dailyLimit: { icon: 'moon-outline', recovery: null },
  rateLimited: { icon: 'hourglass-outline', recovery: 'retry' },
  serverBusy: { icon: 'people-outline', recovery: 'retry' },
  serverError: { icon: 'construct-outline', recovery: 'retry' },
  timeout: { icon: 'timer-outline', recovery: 'retry' },
  network: { icon: 'cloud-offline-outline', recovery: 'retry' },
};
