import { useEffect, type ReactNode } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { AnimatedRef } from 'react-native-reanimated';

import { ConvertButtons } from './ConvertButtons';
import { FavoriteList } from './FavoriteList';
import { useConvertState } from '../model/ConvertStateContext';

interface ConvertContentProps {
  scrollViewRef: AnimatedRef<KeyboardAwareScrollViewRef>;
}

export function ConvertContent({ scrollViewRef }: ConvertContentProps): ReactNode {
  const { base, field, calculator } = useConvertState();
  const pinnedCode = calculator && base.currencyCode;

  useEffect(() => {
    if (pinnedCode) scrollViewRef.current?.scrollTo({ y: 0 });
  }, [pinnedCode, scrollViewRef]);

  return (
    <>
      <FavoriteList
        selectedCode={field?.code ?? base.currencyCode}
        isSelectionPinned={pinnedCode !== null}
        scrollViewRef={scrollViewRef}
      />
      {!calculator && (
        <ConvertButtons
          scrollIntoView={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
        />
      )}
    </>
  );
}
