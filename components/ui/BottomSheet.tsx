import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

interface BottomSheetProps extends PropsWithChildren {
  title: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function BottomSheet({ title, onConfirm, onClose, children }: BottomSheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} className="justify-end" onClose={onClose}>
      <View
        className="max-h-[92%] gap-2 rounded-t-[32px] bg-surface px-3 pt-3"
        style={{ paddingBottom: Math.max(insets.bottom, 12) }}
      >
        <View className="flex-row items-center pl-3">
          <AppText role="heading" variant="heading" className="flex-1">
            {title}
          </AppText>
          <IconButton icon="close" label="Cancel" onPress={onClose} />
        </View>
        <ScrollView alwaysBounceVertical={false}>{children}</ScrollView>
        <Button
          label="Done"
          onPress={() => {
            onClose();
            onConfirm();
          }}
        />
      </View>
    </Overlay>
  );
}
