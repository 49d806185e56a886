import type { Site } from '@fieldops/domain/catalog';
import { usePhone } from '@/stores/session';
import { setPreferences, usePreferences } from '@/stores/preferences';

export function useSite(): { site: Site | undefined; sites: Site[]; chooseSite(siteId: string): void } {
  const sites = usePhone((state) => state.work?.sites) ?? [];
  const chosen = usePreferences((state) => state.siteId);
  return {
    site: sites.find(({ id }) => id === chosen) ?? sites[0],
    sites,
    chooseSite: (siteId) => setPreferences({ siteId }),
  };
}
