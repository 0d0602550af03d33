import { router } from 'expo-router';

/** A screen opened by a deep link has no history, so it returns to the dashboard. */
export function goBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

/** Routes in the `(sheets)` group are presented as bottom sheets. */
export function isSheetRoute(routeName: string): boolean {
  return routeName.startsWith('(sheets)/');
}
