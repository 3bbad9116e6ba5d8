import { DefaultTheme, type NativeStackNavigationOptions } from 'expo-router';
import type { BottomTabNavigationOptions } from 'expo-router/js-tabs';
import { bedsidePalette, type Palette } from './colors';
import type { Theme } from './theme';
import { size, space, typeScale } from './tokens';

type HeaderOptions = NativeStackNavigationOptions & BottomTabNavigationOptions;

/** What the navigators draw behind and between screens. */
export const navigationTheme = ({ scheme, colors }: Theme): typeof DefaultTheme => ({
  ...DefaultTheme,
  dark: scheme === 'dark',
  colors: {
    primary: colors.accent,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.divider,
    notification: colors.red,
  },
});

const headerOptions = (colors: Palette): HeaderOptions => ({
  headerStyle: { backgroundColor: colors.header },
  headerTintColor: colors.onHeader,
  headerTitleStyle: {
    fontFamily: typeScale.subheading.fontFamily,
    fontSize: typeScale.subheading.fontSize,
  },
  headerShadowVisible: false,
});

export const stackOptions = (colors: Palette): NativeStackNavigationOptions => ({
  ...headerOptions(colors),
  contentStyle: { backgroundColor: colors.page },
});

export const bedsideOptions: NativeStackNavigationOptions = {
  headerShown: false,
  animation: 'fade',
  gestureEnabled: false,
  navigationBarHidden: true,
  autoHideHomeIndicator: true,
  contentStyle: { backgroundColor: bedsidePalette.page },
};

export const tabOptions = (colors: Palette, bottomInset: number): BottomTabNavigationOptions => ({
  ...headerOptions(colors),
  headerTitleAlign: 'left',
  headerRightContainerStyle: { paddingRight: space.xs, flexBasis: 'auto' },
  sceneStyle: { backgroundColor: colors.page },
  tabBarActiveTintColor: colors.accent,
  tabBarInactiveTintColor: colors.tertiary,
  tabBarLabelPosition: 'below-icon',
  tabBarLabelStyle: typeScale.tiny,
  tabBarAllowFontScaling: false,
  tabBarStyle: {
    height: size.tabBar + bottomInset,
    paddingTop: space.xs,
    backgroundColor: colors.card,
    borderTopColor: colors.divider,
  },
});
