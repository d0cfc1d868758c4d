import { router } from 'expo-router';

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function goHome(): void {
  router.dismissTo('/');
}

/** Opens `route` with only Home beneath it, so that going back never returns to a finished step. */
export function openAboveHome(route: '/board' | '/history'): void {
  goHome();
  router.push(route);
}
