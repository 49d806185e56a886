import { MAX_TASK_LINES } from '@fieldops/domain/limits';
import type { TaskType } from '@fieldops/domain/tasks/task';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { LineEditor } from './line-editor';
import { type DraftErrors, emptyLine, type LineDraft } from './task-draft';

interface LineListProps {
  siteId: string;
  type: TaskType;
  lines: LineDraft[];
  errors: DraftErrors;
  onChange(lines: LineDraft[]): void;
}

export function LineList({ lines, onChange, ...task }: LineListProps): ReactElement {
  return (
    <>
      {lines.map((line, index) => (
        <LineEditor
          key={line.key}
          {...task}
          index={index}
          line={line}
          onChange={(edited) => onChange(lines.map((other) => (other.key === line.key ? edited : other)))}
          onRemove={lines.length > 1 ? () => onChange(lines.filter(({ key }) => key !== line.key)) : undefined}
        />
      ))}
      {lines.length < MAX_TASK_LINES && (
        <Button kind="plain" label="Add a line" onPress={() => onChange([...lines, emptyLine()])} />
      )}
    </>
  );
}
