import type { ReactElement, ReactNode } from 'react';
import { Words } from '@/components/words';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <>
      <Words kind="label" role="heading">
        {title}
      </Words>
      {children}
    </>
  );
}
