import { STATUS_WORDS, type TaskSummary } from '@fieldops/domain/tasks/task';
import type { ReactElement, ReactNode } from 'react';
import { STATUS_TONES, TASK_LOOKS } from '@/constants/icons';
import { useColors } from '@/hooks/use-colors';
import { shortTime } from '@/services/times';
import { Across, Card, Pill, Row } from './card';

export function TaskCard({
  task,
  detail,
  pills,
  chosen,
  onPress,
  children,
}: {
  task: TaskSummary;
  detail: string;
  /** Shown after the status and the due time. */
  pills?: ReactNode;
  chosen?: boolean;
  onPress?(): void;
  children?: ReactNode;
}): ReactElement {
  const borderColor = useColors().fill;
  return (
    <Card style={chosen && { borderColor }}>
      <Row {...TASK_LOOKS[task.type]} title={task.title} detail={detail} onPress={onPress}>
        <Across wrap>
          <Pill label={STATUS_WORDS[task.status]} tone={STATUS_TONES[task.status]} />
          <Pill label={`Due ${shortTime(task.dueAt)}`} icon="time-outline" />
          {pills}
        </Across>
      </Row>
      {children}
    </Card>
  );
}
