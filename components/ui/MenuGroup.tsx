import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';

/** A card of rows with dividers between them. */
export function MenuGroup({ children }: PropsWithChildren): ReactNode {
  return (
    <Card padding="none">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View className="mx-4 h-px bg-border" />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
