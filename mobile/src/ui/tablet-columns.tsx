import { Children, isValidElement, type ReactNode } from 'react';
import { Column } from './layout';
import { useIsTablet } from './use-is-tablet';

/** Equal columns on a tablet, and a stack on a phone. Children stay mounted when the width changes. */
export function TabletColumns({ children }: { children: ReactNode }): ReactNode {
  const isTablet = useIsTablet();
  return (
    <Column gap={isTablet ? 16 : 12} style={isTablet && { flexDirection: 'row' }}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <Column key={child.key} flex={isTablet ? 1 : undefined}>
            {child}
          </Column>
        ))}
    </Column>
  );
}
