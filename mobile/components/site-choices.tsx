import type { ReactElement } from 'react';
import { useSite } from '@/hooks/use-site';
import { Choices } from './button';

/** Shows nothing to a person with one site. */
export function SiteChoices({ onChosen }: { onChosen?(): void }): ReactElement | null {
  const { site, sites, chooseSite } = useSite();
  if (sites.length < 2) return null;
  return (
    <Choices
      label="Site"
      options={sites.map(({ id, name }) => ({ value: id, label: name }))}
      chosen={site?.id}
      onPress={(id) => {
        chooseSite(id);
        onChosen?.();
      }}
    />
  );
}
