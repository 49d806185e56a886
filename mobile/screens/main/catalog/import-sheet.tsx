import { filesApi } from '@fieldops/domain/api/files';
import {
  COLUMNS,
  type ImportKind,
  importKindSchema,
  KIND_WORDS,
  MAX_IMPORT_MB,
  MAX_IMPORT_ROWS,
  needsSite,
} from '@fieldops/domain/imports/kinds';
import { plural } from '@fieldops/domain/words';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button, Choices } from '@/components/button';
import { Card, Row } from '@/components/card';
import { ProgressBar } from '@/components/progress-bar';
import { Sheet } from '@/components/sheet';
import { Trouble } from '@/components/states';
import { Words } from '@/components/words';
import { useColors } from '@/hooks/use-colors';
import { useSite } from '@/hooks/use-site';
import { offerCsv } from '@/services/device-files';
import { ask } from '@/stores/session';
import { ImportReport, ImportTrouble } from './import-report';
import { useImport } from './use-import';

const KINDS = importKindSchema.options.map((value) => ({ value, label: KIND_WORDS[value] }));

function FileFormat({ kind }: { kind: ImportKind }): ReactElement {
  const template = useMutation({
    mutationFn: async () => offerCsv(`${kind}-template.csv`, await ask(filesApi.template, { params: { kind } })),
  });
  return (
    <>
      <Card style={{ gap: 6 }}>
        <Words kind="label">Columns</Words>
        {COLUMNS[kind].map(({ name, help, required }) => (
          <Words key={name} kind="small">
            <Words kind="strong">{name}</Words>
            {`  ${help}${required ? ' (required)' : ''}`}
          </Words>
        ))}
      </Card>
      <Words kind="small">{`CSV or xlsx, up to ${plural(MAX_IMPORT_ROWS, 'row')} and ${MAX_IMPORT_MB} MB. You see a preview first.`}</Words>
      <Trouble error={template.error} />
      <Button kind="plain" label="Get the template" busy={template.isPending} onPress={() => template.mutate()} />
    </>
  );
}

function Underway({ fileName, preview, sent }: { fileName: string; preview: boolean; sent: number }): ReactElement {
  const work = sent < 1 ? 'Sending' : preview ? 'Checking' : 'Importing';
  return (
    <Card>
      <Row
        title={`${work}…`}
        detail={fileName}
        end={<ActivityIndicator aria-label={work} color={useColors().accent} />}
      />
      <ProgressBar label="Sent" share={sent} />
    </Card>
  );
}

export function ImportSheet({ first, onClose }: { first: ImportKind; onClose(): void }): ReactElement {
  const { site } = useSite();
  const [kind, setKind] = useState(first);
  const { fileName, summary, error, progress, choose, confirm } = useImport(kind, site?.id);
  const title = `Import ${kind}${needsSite(kind) && site ? ` to ${site.name}` : ''}`;
  const lacksSite = needsSite(kind) && !site;
  const changes = summary?.preview ? summary.created + summary.updated : 0;
  return (
    <Sheet title={title} onClose={onClose}>
      {fileName && progress ? (
        <Underway fileName={fileName} {...progress} />
      ) : (
        <>
          {fileName ? (
            <Words kind="strong">{fileName}</Words>
          ) : (
            <>
              <Choices<ImportKind> label="What the file holds" options={KINDS} chosen={kind} onPress={setKind} />
              <FileFormat kind={kind} />
            </>
          )}
          {summary && <ImportReport summary={summary} />}
          <ImportTrouble error={error} />
          {lacksSite && <Words tone="warning">This file belongs to a site. Create the site first.</Words>}
          <Button
            kind={summary ? 'plain' : 'primary'}
            label={fileName ? 'Choose another file' : 'Choose a file'}
            disabled={lacksSite}
            onPress={choose}
          />
          {changes > 0 && <Button label={`Import ${plural(changes, 'row')}`} onPress={confirm} />}
          {summary && changes === 0 && (
            <Button label={summary.preview ? 'Nothing to import' : 'Done'} onPress={onClose} />
          )}
        </>
      )}
    </Sheet>
  );
}
