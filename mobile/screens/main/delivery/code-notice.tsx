import type { ReactElement } from 'react';
import { Words } from '@/components/words';
import { usePhone } from '@/stores/session';
import { taskStateOf } from './task-state';

/** The answer to a code can come after the worker has left the form, or restarted the app. */
export function CodeNotice({ taskId }: { taskId: string }): ReactElement | null {
  const phone = usePhone();
  const { live, checkingCode, photo } = taskStateOf(phone, taskId);
  if (!live) return null;
  if (checkingCode) {
    return (
      <Words role="status" tone="warning">
        {phone.trouble
          ? "The code is not checked yet. Wait for a connection, or enter the recipient's name."
          : 'Checking the code…'}
      </Words>
    );
  }
  if (!photo?.codeRefusal) return null;
  return (
    <Words role="alert" tone="error">
      {photo.codeRefusal.detail}
    </Words>
  );
}
