import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type LinkingOptions,
  type Theme,
} from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '@/theme';

interface NavigationRootProps<Params extends object> {
  linking: LinkingOptions<Params>;
  /** Takes the place of the link that the app was opened with. */
  initialState?: InitialState;
  children: ReactNode;
}

/** A navigation container in the app's colours, which titles the browser's tab after the screen. */
export function NavigationRoot<Params extends object>(props: NavigationRootProps<Params>) {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();

  const theme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...colors, primary: colors.brand, border: colors.line, notification: colors.wrong },
    }),
    [scheme, colors],
  );

  const formatter = ({ title }: { title?: string } = {}) =>
    title === undefined ? t('common.appName') : t('common.pageTitle', { title });

  return <NavigationContainer {...props} theme={theme} documentTitle={{ formatter }} />;
}
