import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { useThemeColors } from '~/shared/theme';
import { ToastHost } from '~/shared/ui';

import { DataSync } from './DataSync';
import { ROUTE_PRESENTATIONS } from '../model/routePresentations';

export function RootNavigator(): ReactNode {
  const { background } = useThemeColors();
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background, card: background },
  };
  return (
    <ThemeProvider value={theme}>
      <StatusBar style="auto" />
      <DataSync />
      <Stack
        screenOptions={({ route }) => ({ headerShown: false, ...ROUTE_PRESENTATIONS[route.name] })}
      />
      <ToastHost />
    </ThemeProvider>
  );
}
