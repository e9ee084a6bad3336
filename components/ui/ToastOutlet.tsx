import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '@/context/storesContext';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

const TOAST_DURATION_MS = 7000;

/** Shows the toast inside the focused screen, where it is clear of the footer, tab bar and keyboard. */
export function ToastOutlet(): ReactNode {
  const { toastStore } = useStores();
  const isFocused = useIsFocused();
  const toast = useStore(toastStore, (state) => (isFocused ? state.toast : null));

  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(toastStore.dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, toastStore]);

  if (!toast) return null;
  const { message, isError, action } = toast;
  return (
    <View className="absolute inset-x-3 bottom-1 min-h-12 flex-row items-center gap-2 rounded-3xl bg-inverseSurface pl-4">
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        color={isError ? 'inverseText' : 'inverseAccent'}
      />
      <AppText color="inverseText" className="flex-1 py-2.5">
        {message}
      </AppText>
      <Pressable
        role="button"
        className="min-h-11 justify-center px-4 active:opacity-60"
        onPress={() => {
          toastStore.dismissToast();
          action?.onPress();
        }}
      >
        <AppText variant="bodyBold" color="inverseAccent">
          {action?.label ?? 'OK'}
        </AppText>
      </Pressable>
    </View>
  );
}
