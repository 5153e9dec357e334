import { router, type Href } from 'expo-router';
import { useRuntime } from '../../../shared/runtime/runtime-context';
import { useToastAction } from '../../../shared/runtime/use-toast';
import { activateProfile } from './profiles';

/** Returns a function that makes a profile the active one and opens one of the holder's screens. */
export function useOpenProfile(): (profileId: string, href: Href) => void {
  const runtime = useRuntime();
  return useToastAction(async (profileId: string, href: Href) => {
    await activateProfile(runtime, profileId);
    router.navigate(href);
  }).run;
}
