import { useEffect, useState } from 'react';

import { incrementUsage } from '~/entity/entitlement';
import { useWeeklyQuota } from '~/feature/featureGate';
import { useStorageMutation } from '~/shared/services';

interface LiveSession {
  /** A session that has started stays allowed, also when it was the week's last. */
  isAllowed: boolean;
  startSession(): void;
}

/** Counts one session for as long as the caller is mounted, however often the camera restarts. */
export function useLiveSession(): LiveSession {
  const quota = useWeeklyQuota('liveSessions');
  const { mutate: incrementCounter } = useStorageMutation(incrementUsage);
  const [hasStarted, setHasStarted] = useState(false);

  useEffect(() => {
    if (hasStarted) incrementCounter('liveSessions');
  }, [hasStarted, incrementCounter]);

  return {
    isAllowed: hasStarted || quota?.remainingCount !== 0,
    startSession: () => setHasStarted(true),
  };
}
