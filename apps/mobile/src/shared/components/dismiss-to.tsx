import { router, useFocusEffect, type Href } from 'expo-router';
import { useCallback } from 'react';

/** Like the router's `Redirect`, but returns to the tabs under this screen instead of adding another set. */
export function DismissTo({ href }: { href: Href }): null {
  useFocusEffect(useCallback(() => router.dismissTo(href), [href]));
  return null;
}
