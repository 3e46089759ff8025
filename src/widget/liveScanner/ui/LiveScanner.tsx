import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { ColorSchemeScope } from '~/shared/theme';

import { LiveSession } from './LiveSession';
import { useIsTabSelected } from '../model/useIsTabSelected';

/** The Live mode of the Scan tab. Selecting another tab or mode ends its session. */
export function LiveScanner({ modeSelector }: { modeSelector: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const isTabSelected = useIsTabSelected();
  return (
    <ColorSchemeScope scheme="dark" className="flex-1">
      {isFocused && <StatusBar style="light" />}
      {isTabSelected && <LiveSession modeSelector={modeSelector} />}
    </ColorSchemeScope>
  );
}
