import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../hooks/useLayout';

interface ScreenProps {
  /** Displayed on tablets only. */
  sidePanel?: ReactNode;
  children: ReactNode;
}

/** Applies the top and side safe areas. Content adds the bottom inset itself, so that it can scroll beneath it. */
export function Screen({ sidePanel, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const { isTablet, isWideTablet } = useLayout();
  return (
    <View
      className="flex-1 flex-row bg-background"
      style={{ paddingTop: insets.top, paddingLeft: isTablet ? 0 : insets.left, paddingRight: insets.right }}
    >
      <View className="flex-1">{children}</View>
      {isTablet && sidePanel ? (
        <View className={isWideTablet ? 'w-[340px]' : 'w-[260px]'}>
          <ScrollView>
            <View className="gap-4 pl-1 pr-4 pt-5" style={{ paddingBottom: insets.bottom + 16 }}>
              {sidePanel}
            </View>
          </ScrollView>
        </View>
      ) : null}
    </View>
  );
}
