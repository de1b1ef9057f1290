import { GluestackUIProvider } from '@gluestack-ui/themed/build/components/Provider';
import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';

import { gluestackConfig } from '@/src/theme/gluestack';
import { usePalette, useThemeName } from '@/src/theme/usePalette';

/** Hands the palette to the parts that do not read classes: navigation, gluestack and the system. */
export function Themed({ children }: { children: ReactNode }): ReactNode {
  const themeName = useThemeName();
  const { paper, card, ink, line, pine, alarm } = usePalette();
  const colors = {
    background: paper,
    card,
    text: ink,
    border: line,
    primary: pine,
    notification: alarm,
  };

  useEffect(() => {
    void setBackgroundColorAsync(paper);
  }, [paper]);

  return (
    <ThemeProvider value={{ ...DefaultTheme, dark: themeName === 'dark', colors }}>
      <StatusBar style="auto" />
      <GluestackUIProvider config={gluestackConfig} colorMode={themeName}>
        {children}
      </GluestackUIProvider>
    </ThemeProvider>
  );
}
