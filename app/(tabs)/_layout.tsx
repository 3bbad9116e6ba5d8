import { BottomTabBar, Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CaptureStrip } from '@/components/capture/CaptureStrip';
import { HeaderActions } from '@/components/shell/HeaderActions';
import { Icon } from '@/components/ui/Icon';
import { useWording } from '@/hooks/useWording';
import { tabOptions } from '@/theme/navigation';
import { useTheme } from '@/theme/theme';

const TABS = [
  ['record', 'mic'],
  ['timeline', 'time'],
  ['patterns', 'bar-chart'],
  ['report', 'document-text'],
  ['settings', 'settings'],
] as const;

export default function TabsLayout(): ReactNode {
  const { t } = useWording();
  return (
    <Tabs
      screenOptions={tabOptions(useTheme().colors, useSafeAreaInsets().bottom)}
      tabBar={(props) => (
        <>
          {props.state.index > 0 && <CaptureStrip />}
          <BottomTabBar {...props} />
        </>
      )}
    >
      {TABS.map(([name, icon]) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(`${name}.title`),
            tabBarAccessibilityLabel: t(`${name}.title`),
            headerRight: () => <HeaderActions withSteps={name === 'timeline'} />,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                color={focused ? 'accent' : 'tertiary'}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
