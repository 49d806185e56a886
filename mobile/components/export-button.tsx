import { filesApi } from '@fieldops/domain/api/files';
import { type ExportKind, KIND_WORDS, needsSite } from '@fieldops/domain/imports/kinds';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useSite } from '@/hooks/use-site';
import { offerCsv } from '@/services/device-files';
import { ask } from '@/stores/session';
import { Button, IconButton } from './button';
import { Sheet } from './sheet';
import { Trouble } from './states';
import { Words } from './words';

export function ExportSheet({ kinds, onClose }: { kinds: readonly ExportKind[]; onClose(): void }): ReactElement {
  const { site } = useSite();
  const download = useMutation({
    mutationFn: async (kind: ExportKind) =>
      offerCsv(`${kind}.csv`, await ask(filesApi.export, { params: { kind }, query: { siteId: site?.id } })),
    onSuccess: onClose,
  });
  return (
    <Sheet title={site ? `Export from ${site.name}` : 'Export'} onClose={onClose}>
      <Words kind="small">Each is a CSV file of every record, safe to open in a spreadsheet.</Words>
      <Trouble error={download.error} />
      {kinds
        .filter((kind) => site || !needsSite(kind))
        .map((kind) => (
          <Button
            key={kind}
            kind="plain"
            label={KIND_WORDS[kind]}
            busy={download.isPending && download.variables === kind}
            disabled={download.isPending}
            onPress={() => download.mutate(kind)}
          />
        ))}
    </Sheet>
  );
}

export function ExportButton({ kinds }: { kinds: readonly ExportKind[] }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="share-outline" label="Export" onPress={() => setOpen(true)} />
      {open && <ExportSheet kinds={kinds} onClose={() => setOpen(false)} />}
    </>
  );
}
