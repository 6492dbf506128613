import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

export function Divider() {
  return <View className="mx-4 h-px bg-border" />;
}

interface CardProps {
  /** Draws a divider between direct children. */
  hasDividers?: boolean;
  className?: string;
  children: ReactNode;
}

export function Card({ hasDividers = false, className = '', children }: CardProps) {
  return (
    <View className={`overflow-hidden rounded-card border border-border bg-surface ${className}`}>
      {hasDividers
        ? Children.toArray(children)
            .filter(isValidElement)
            .map((child, index) => (
              <Fragment key={child.key}>
                {index > 0 && <Divider />}
                {child}
              </Fragment>
            ))
        : children}
    </View>
  );
}
