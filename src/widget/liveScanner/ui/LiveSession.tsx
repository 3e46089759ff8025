import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useRateSnapshot } from '~/entity/rate';
import { CameraDeniedMessage, useCameraPermission } from '~/feature/cameraPermission';
import { NoRatesMessage } from '~/feature/rateRefresh';
import { logError } from '~/shared/lib/logError';
import { Screen } from '~/shared/ui';

import { CameraErrorMessage } from './message/CameraErrorMessage';
import { PermissionRequestMessage } from './message/PermissionRequestMessage';
import { SessionsUsedMessage } from './message/SessionsUsedMessage';
import { Viewfinder } from './viewfinder/Viewfinder';
import { useLiveSession } from '../model/useLiveSession';

/** Shows the viewfinder, or the reason why the camera cannot run. */
export function LiveSession({ modeSelector }: { modeSelector: ReactNode }): ReactNode {
  const permission = useCameraPermission();
  const hasRates = useRateSnapshot() !== null;
  const { isAllowed, startSession } = useLiveSession();
  const [hasFailed, setHasFailed] = useState(false);

  function handleError(error: unknown): void {
    logError('Live scanner stopped', error);
    setHasFailed(true);
  }

  function renderMessage(): ReactNode {
    if (permission.status === 'loading') return <View />;
    if (permission.status === 'denied') return <CameraDeniedMessage />;
    if (!isAllowed) return <SessionsUsedMessage />;
    if (permission.status === 'undetermined') return <PermissionRequestMessage />;
    if (!hasRates) return <NoRatesMessage />;
    if (hasFailed) return <CameraErrorMessage onRetry={() => setHasFailed(false)} />;
    return null;
  }

  const message = renderMessage();
  if (!message) {
    return <Viewfinder modeSelector={modeSelector} onStart={startSession} onError={handleError} />;
  }
  return (
    <Screen>
      <View className="px-4 pt-2">{modeSelector}</View>
      <ScrollView contentContainerClassName="grow px-4">{message}</ScrollView>
    </Screen>
  );
}
