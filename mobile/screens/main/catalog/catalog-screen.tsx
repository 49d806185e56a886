import { exportKindSchema } from '@fieldops/domain/imports/kinds';
import { type ReactElement, useState } from 'react';
import { Button, Choices, IconButton } from '@/components/button';
import { Across } from '@/components/card';
import { ExportSheet } from '@/components/export-button';
import { Screen } from '@/components/screen';
import { SiteChoices } from '@/components/site-choices';
import { useSite } from '@/hooks/use-site';
import { ImportSheet } from './import-sheet';
import { ItemList } from './item-list';
import { ItemSheet } from './item-sheet';
import { LocationList } from './location-list';
import { LocationSheet } from './location-sheet';
import { SiteList } from './site-list';
import { SiteSheet } from './site-sheet';

const SECTIONS = [
  { value: 'site', label: 'Sites' },
  { value: 'location', label: 'Locations' },
  { value: 'item', label: 'Items' },
] as const;
type Section = (typeof SECTIONS)[number]['value'];

export function CatalogScreen(): ReactElement {
  const { site } = useSite();
  const [chosen, setChosen] = useState<Section>('site');
  const [adding, setAdding] = useState<Section>();
  const [transfer, setTransfer] = useState<'import' | 'export'>();
  // A location needs a site, so until there is one that section asks for it.
  const section = chosen === 'location' && !site ? 'site' : chosen;
  const close = (): void => setAdding(undefined);
  return (
    <Screen
      title="Catalog"
      subtitle={section === 'site' ? 'All sites' : site?.name}
      action={
        <IconButton
          icon="add"
          label={`New ${section}`}
          tone="onFill"
          surface="fill"
          onPress={() => setAdding(section)}
        />
      }
    >
      <Across>
        <Button grow kind="plain" label="Import" onPress={() => setTransfer('import')} />
        <Button grow kind="plain" label="Export" onPress={() => setTransfer('export')} />
      </Across>
      <Choices<Section> label="Section" options={SECTIONS} chosen={chosen} onPress={setChosen} />
      {section !== 'site' && <SiteChoices />}
      {section === 'site' && <SiteList />}
      {section === 'location' && site && <LocationList siteId={site.id} />}
      {section === 'item' && <ItemList siteId={site?.id} />}
      {adding === 'site' && <SiteSheet onClose={close} />}
      {adding === 'location' && site && <LocationSheet siteId={site.id} onClose={close} />}
      {adding === 'item' && <ItemSheet onClose={close} />}
      {transfer === 'import' && (
        <ImportSheet first={section === 'location' ? 'locations' : 'items'} onClose={() => setTransfer(undefined)} />
      )}
      {transfer === 'export' && <ExportSheet kinds={exportKindSchema.options} onClose={() => setTransfer(undefined)} />}
    </Screen>
  );
}
