import { router } from 'expo-router';

/** Opens Home if there is no previous screen, as after a deep link. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Closes every pushed screen and shows the tab at `href`. */
export function openTab(href: '/' | '/history' | '/trends'): void {
  if (router.canDismiss()) router.dismissTo(href);
  else router.replace(href);
}
