import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider, type ProviderProps } from 'react-native-paper';

import { Icon, type IconName } from '@/components/common/Icon';
import { darkTheme, lightTheme } from '@/constants/theme';
import { usePreference } from '@/hooks/use-preferences';

const PAPER_SETTINGS: ProviderProps['settings'] = {
  icon: ({ name, size, color }) => <Icon name={name as IconName} size={size} color={color} />,
};

export function AppearanceProvider({ children }: PropsWithChildren): ReactElement {
  const [appearance] = usePreference('appearance');
  const systemScheme = useColorScheme();
  const theme =
    (appearance === 'system' ? systemScheme : appearance) === 'dark' ? darkTheme : lightTheme;

  const navigationTheme = useMemo(() => {
    const base = theme.dark ? DarkTheme : DefaultTheme;
    const { background, primary } = theme.colors;
    return { ...base, colors: { ...base.colors, background, primary } };
  }, [theme]);

  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      <ThemeProvider value={navigationTheme}>
        <StatusBar style={theme.dark ? 'light' : 'dark'} />
        {children}
      </ThemeProvider>
    </PaperProvider>
  );
}
