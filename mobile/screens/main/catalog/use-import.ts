import { filesApi, type ImportSummary } from '@fieldops/domain/api/files';
import { type ImportKind, MAX_IMPORT_BYTES, MAX_IMPORT_MB } from '@fieldops/domain/imports/kinds';
import { refusal } from '@fieldops/domain/refusals';
import { useMutation } from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';
import { readPicked } from '@/services/device-files';
import { ask, refreshAll } from '@/stores/session';

interface ChosenFile {
  name: string;
  bytes: ArrayBuffer;
}

export interface FileImport {
  fileName: string | undefined;
  /** The preview, and then what the import did. */
  summary: ImportSummary | undefined;
  error: Error | null;
  /** While a request is under way. */
  progress: { preview: boolean; sent: number } | undefined;
  choose(): void;
  confirm(): void;
}

/** A chosen file is previewed at once, and imported only when the person confirms. */
export function useImport(kind: ImportKind, siteId: string | undefined): FileImport {
  const [file, setFile] = useState<ChosenFile>();
  const [summary, setSummary] = useState<ImportSummary>();
  const [sent, setSent] = useState(0);
  const upload = useMutation({
    mutationFn: ({ bytes, preview }: { bytes: ArrayBuffer; preview: boolean }) =>
      ask(filesApi.import, {
        params: { kind },
        query: { siteId, preview: String(preview) },
        bytes,
        onProgress: setSent,
      }),
    onMutate: () => setSent(0),
    onSuccess: setSummary,
    onSettled: refreshAll,
    gcTime: 0,
  });
  const picking = useMutation({
    mutationFn: async () => {
      // Any type: phones label a CSV file in too many ways, and the server says what is wrong with another.
      const asset = (await getDocumentAsync()).assets?.[0];
      if (!asset) return;
      upload.reset();
      setSummary(undefined);
      setFile(undefined);
      if ((asset.size ?? 0) > MAX_IMPORT_BYTES) throw refusal('too_large', `${MAX_IMPORT_MB} MB`);
      const bytes = await readPicked(asset);
      setFile({ name: asset.name, bytes });
      upload.mutate({ bytes, preview: true });
    },
  });
  return {
    fileName: file?.name,
    summary,
    error: picking.error ?? upload.error,
    progress: upload.isPending ? { preview: upload.variables.preview, sent } : undefined,
    choose: () => picking.mutate(),
    confirm: () => file && upload.mutate({ bytes: file.bytes, preview: false }),
  };
}
