import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import type { Adapters } from '@/adapters/Adapters';
import { PALETTES } from '@/components/theme/palette';
import { PaletteContext } from '@/components/theme/usePalette';
import { useSettingsStore } from '@/store/settingsStore';

export function AppearanceProvider({
  setColorScheme,
  children,
}: PropsWithChildren<Pick<Adapters, 'setColorScheme'>>) {
  const appearance = useSettingsStore((settings) => settings.appearance);
  const deviceColorScheme = useColorScheme();
  const isDark = (appearance === 'system' ? deviceColorScheme : appearance) === 'dark';
  const palette = isDark ? PALETTES.dark : PALETTES.light;
  const barContentStyle = isDark ? 'light' : 'dark';

  useEffect(
    () => setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    [appearance, setColorScheme],
  );
  useEffect(() => void setBackgroundColorAsync(palette.background), [palette]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={barContentStyle} />
      <NavigationBar style={barContentStyle} />
      {children}
    </PaletteContext>
  );
}
