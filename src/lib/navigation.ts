import { router } from 'expo-router';

/** Returns to the Record tab from anywhere, without stacking a second set of tabs. */
export function showRecord(): void {
  if (router.canDismiss()) router.dismissTo('/record');
  else router.navigate('/record');
}

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/record');
}
