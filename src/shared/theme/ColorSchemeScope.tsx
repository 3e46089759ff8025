import { vars } from 'nativewind';
import { createContext, use, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import { getColorVariables, PALETTE, type ColorScheme, type ThemeColors } from './palette';

const ScopedSchemeContext = createContext<ColorScheme | null>(null);

interface ColorSchemeScopeProps {
  scheme: ColorScheme;
  className?: string;
  children: ReactNode;
}

/** Renders `children` in `scheme` whatever the system setting, as over a camera preview. */
export function ColorSchemeScope({
  scheme,
  className,
  children,
}: ColorSchemeScopeProps): ReactNode {
  return (
    <ScopedSchemeContext value={scheme}>
      <View style={vars(getColorVariables(scheme))} className={className}>
        {children}
      </View>
    </ScopedSchemeContext>
  );
}

/** Returns the colour values for props that take no class name, such as an SVG stroke. */
export function useThemeColors(): ThemeColors {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return PALETTE[use(ScopedSchemeContext) ?? systemScheme];
}
