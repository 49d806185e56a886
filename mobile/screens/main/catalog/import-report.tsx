import type { ImportSummary } from '@fieldops/domain/api/files';
import { type Finding, placeOf } from '@fieldops/domain/imports/findings';
import { figure, plural } from '@fieldops/domain/words';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Across, Card, Pill, Row } from '@/components/card';
import { Trouble } from '@/components/states';
import { Words } from '@/components/words';
import { CallError } from '@/services/api';

const ROWS_AT_FIRST = 3;
const ROWS_MORE = 50;

const FIGURES = [
  ['created', 'new', 'good'],
  ['updated', 'changed', 'blue'],
  ['unchanged', 'unchanged', 'muted'],
  ['skipped', 'left alone', 'warning'],
] as const;

function FindingList({ findings, total }: { findings: Finding[]; total: number }): ReactElement {
  const [shown, setShown] = useState(ROWS_AT_FIRST);
  return (
    <Card>
      {findings.slice(0, shown).map((finding, index) => (
        <Row key={index} title={placeOf(finding)} detail={finding.cause} />
      ))}
      {shown < findings.length ? (
        <Button kind="plain" label="Show more rows" onPress={() => setShown(shown + ROWS_MORE)} />
      ) : (
        total > findings.length && <Words kind="small">{`And ${figure(total - findings.length)} more.`}</Words>
      )}
    </Card>
  );
}

export function ImportTrouble({ error }: { error: Error | null }): ReactElement {
  const { errors, errorCount = 0 } = (error instanceof CallError && error.problem) || {};
  if (!errors) return <Trouble error={error} />;
  return (
    <>
      <Trouble
        error={{ message: `Nothing was imported. Fix ${plural(errorCount, 'error')}, then choose the file again.` }}
      />
      <FindingList findings={errors} total={errorCount} />
    </>
  );
}

export function ImportReport({ summary }: { summary: ImportSummary }): ReactElement {
  const { preview, rows, sheet, columns, ignoredColumns, sample, skipped, skippedRows } = summary;
  const source = sheet === null ? '' : ` in the sheet "${sheet}"`;
  return (
    <>
      <Card>
        <Row
          icon={preview ? 'eye-outline' : 'checkmark-circle'}
          tone={preview ? 'accent' : 'good'}
          title={preview ? 'Preview' : 'Imported'}
          detail={`${plural(rows, 'row')}${source}.${preview ? ' Nothing has changed yet.' : ''}`}
        />
        <Across wrap>
          {FIGURES.filter(([tally]) => summary[tally] > 0).map(([tally, words, tone]) => (
            <Pill key={tally} tone={tone} label={`${figure(summary[tally])} ${words}`} />
          ))}
        </Across>
        {preview && rows > 0 && (
          <View style={{ gap: 4 }}>
            <Words kind="label">{columns.join(' · ')}</Words>
            {sample.map((cells, index) => (
              <Words key={index} numberOfLines={2}>
                {cells.map((cell) => cell || '–').join(' · ')}
              </Words>
            ))}
          </View>
        )}
        {ignoredColumns.length > 0 && <Words tone="warning">{`Columns not read: ${ignoredColumns.join(', ')}`}</Words>}
      </Card>
      {skipped > 0 && <FindingList findings={skippedRows} total={skipped} />}
    </>
  );
}
