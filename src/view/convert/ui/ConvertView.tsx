import type { ReactNode } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';

import { useRateSnapshot } from '~/entity/rate';
import { CachedRatesBanner, NoRatesMessage, useRateRefresh } from '~/feature/rateRefresh';
import { Screen } from '~/shared/ui';

import { ConvertContent } from './ConvertContent';
import { ConvertFooter } from './ConvertFooter';
import { ConvertHeader } from './ConvertHeader';
import { ConvertScrollView } from './ConvertScrollView';
import { ConvertSkeleton } from './ConvertSkeleton';
import { ConvertStateProvider } from './ConvertStateProvider';
import { useConvertLink } from '../model/useConvertLink';
import { useConvertTips } from '../model/useConvertTips';

export function ConvertView(): ReactNode {
  const snapshot = useRateSnapshot();
  const { status } = useRateRefresh();
  const scrollViewRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  useConvertLink();
  useConvertTips();

  return (
    <ConvertStateProvider>
      <Screen>
        <ConvertHeader />
        <ConvertScrollView ref={scrollViewRef}>
          {status === 'loading' && <ConvertSkeleton />}
          {status === 'unavailable' && <NoRatesMessage />}
          {status === 'cached' && snapshot && <CachedRatesBanner fetchedAt={snapshot.fetchedAt} />}
          {snapshot && <ConvertContent scrollViewRef={scrollViewRef} />}
        </ConvertScrollView>
        <ConvertFooter />
      </Screen>
    </ConvertStateProvider>
  );
}
