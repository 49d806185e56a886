import { demoApi } from '@fieldops/domain/api/demo';
import { syncApi } from '@fieldops/domain/api/sync';
import type { ReactElement } from 'react';
import { useServerQuery } from '@/hooks/use-server';
import { Button } from './button';
import { Across } from './card';
import { Words } from './words';

interface SampleCodesProps {
  codes: readonly { label: string; code: string }[];
  onCode(code: string): void;
}

/** Stands in for a scanner in the demo, on the computer that runs it. A tap takes the real scan path. */
export function SampleCodes({ codes, onCode }: SampleCodesProps): ReactElement | null {
  const demo = useServerQuery(syncApi.health).data?.demo === true;
  if (!useServerQuery(demoApi.people, {}, demo).data || codes.length === 0) return null;
  return (
    <>
      <Words kind="label">Sample labels: tap one to scan it</Words>
      <Across wrap>
        {codes.map(({ label, code }) => (
          <Button key={code} kind="plain" label={label} onPress={() => onCode(code)} />
        ))}
      </Across>
    </>
  );
}
