import type { ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../hooks/useLayout';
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
  const { isTablet } = useLayout();
  return (
    <Screen sidePanel={sidePanel}>
      {!isTablet && (
        <View className="px-2 pt-1">
          <DrawerButton />
        </View>
      )}
      <View
        className={`w-full max-w-2xl flex-row items-center gap-2 self-center pb-2 pl-5 pr-4 ${isTablet ? 'pt-3' : 'pt-1'}`}
      >
        <Text variant="title" role="heading" numberOfLines={1} className="flex-1 py-1.5">
          {title}
        </Text>
        {actions}
      </View>
      {/* By default it would capture the first tap in a descendant sheet whose keyboard is open. */}
      <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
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
