import type { ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../hooks/useLayout';
import { useScrollEdge } from '../hooks/useScrollEdge';
import { DrawerButton } from '../navigation/DrawerButton';
import { Screen } from './Screen';
import { Text } from './Text';

interface ListScreenProps {
  title: string;
  /** Buttons at the trailing edge of the title. */
  actions?: ReactNode;
  sidePanel?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** A screen with a title above one scrolling column of sections. */
export function ListScreen({ title, actions, sidePanel, scrollRef, children }: ListScreenProps) {
  const insets = useSafeAreaInsets();
  const { isTablet, isNarrow } = useLayout();
  const { headerClassName, scrollProps } = useScrollEdge();
  // The padding aligns the panel with the top of the scrolling column.
  const alignedSidePanel = sidePanel ? <View className="gap-5 pt-12">{sidePanel}</View> : null;
  return (
    <Screen sidePanel={alignedSidePanel}>
      <View className={headerClassName}>
        {!isTablet && !isNarrow && (
          <View className="px-2 pt-1">
            <DrawerButton />
          </View>
        )}
        <View
          className={`w-full max-w-2xl flex-row items-center self-center pb-[7px] pr-3.5 ${isNarrow ? 'pl-1' : 'gap-1 pl-5'} ${isTablet ? 'pt-3' : 'pt-1'}`}
        >
          {isNarrow && <DrawerButton />}
          <Text variant="title" role="heading" numberOfLines={1} className="flex-1 py-1.5">
            {title}
          </Text>
          {actions}
        </View>
      </View>
      {/* By default a scroll view captures the first tap in a descendant sheet whose keyboard is open. */}
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow"
        {...scrollProps}
      >
        <View
          className="w-full max-w-2xl grow gap-5 self-center px-4 pt-1"
          style={{ paddingBottom: insets.bottom + 24 }}
        >
          {children}
        </View>
      </ScrollView>
    </Screen>
  );
}
