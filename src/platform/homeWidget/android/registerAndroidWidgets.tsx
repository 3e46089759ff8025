import { StatusBar } from 'expo-status-bar';
import {
  registerWidgetConfigurationScreen,
  registerWidgetTaskHandler,
} from 'react-native-android-widget';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppProviders } from '~/AppProviders';
import type { GetServices } from '~/shared/services';
import { ToastHost } from '~/shared/ui';

import { handleWidgetEvent } from './handleWidgetEvent';
import { WidgetConfigurationScreen } from './WidgetConfigurationScreen';

export function registerAndroidWidgets(getServices: GetServices): void {
  registerWidgetTaskHandler(handleWidgetEvent);
  registerWidgetConfigurationScreen((props) => (
    <SafeAreaProvider>
      <AppProviders getServices={getServices}>
        <StatusBar style="auto" />
        <WidgetConfigurationScreen {...props} />
        <ToastHost />
      </AppProviders>
    </SafeAreaProvider>
  ));
}
