import '../global.css';

import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { LocaleProvider } from '~/shared/i18n';
import { ServicesProvider, type ServicesProviderProps } from '~/shared/services';

export function AppProviders({ getServices, children }: ServicesProviderProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ServicesProvider getServices={getServices}>
          <LocaleProvider>{children}</LocaleProvider>
        </ServicesProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
