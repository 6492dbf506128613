import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

/** Fills its parent, and scrolls if `children` is taller, as a message is with large text on a small phone. */
export function ScrollableFill({ children }: { children: ReactNode }) {
  return <ScrollView contentContainerClassName="grow">{children}</ScrollView>;
}
