import { router } from 'expo-router';

/** Returns to a tab from anywhere, without stacking a second set of tabs. */
function showTab(path: '/record' | '/timeline'): void {
  if (router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}

export const showRecord = (): void => showTab('/record');
export const showTimeline = (): void => showTab('/timeline');

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/record');
}
