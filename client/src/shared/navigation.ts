import { router } from 'expo-router';
import { Platform } from 'react-native';

/**
 * Android's native sheet does not suit forms: a swipe closes it before the guard against unsaved
 * changes can ask, and it moves for the keyboard in addition to its footer.
 */
export const HAS_NATIVE_SHEETS = Platform.OS === 'ios';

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
