import type { ComponentType, ReactElement } from 'react';
import { DismissTo } from '../../../shared/components/dismiss-to';
import type { Profile } from '../../../shared/storage/records';
import { useActiveProfile } from '../lib/profiles';

export interface ProfileProps {
  profile: Profile;
}

/** Passes the active profile to `HolderScreen`, and resets its state when that profile changes. */
export function withActiveProfile(HolderScreen: ComponentType<ProfileProps>): ComponentType {
  return function ActiveProfileScreen(): ReactElement {
    const profile = useActiveProfile();
    return profile ? <HolderScreen key={profile.id} profile={profile} /> : <DismissTo href="/identity" />;
  };
}
