import { MISSING_REASONS, pickupPrompt, stepPickup, unaccounted } from '@fieldops/domain/flows/pickup-flow';
import { pendingLines } from '@fieldops/domain/tasks/task';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/button';
import { Across } from '@/components/card';
import { SampleCodes } from '@/components/sample-codes';
import { ScanScreen } from '@/components/scanner/scan-screen';
import { Sheet } from '@/components/sheet';
import { Words } from '@/components/words';
import type { RouteProps } from '@/constants/routes';
import { useScanInput } from '@/hooks/use-scan-input';
import { EndedScreen } from './ended-screen';
import { PackageList } from './package-list';
import { PlaceCard } from './place-card';
import { RefusalNotice } from './refusal-notice';
import { usePickupFlow } from './use-pickup-flow';

export function PickupScreen({ route, navigation }: RouteProps<'Pickup'>): ReactElement {
  const { taskId } = route.params;
  const { live, entries, draft, verdict, send, finish } = usePickupFlow(taskId);
  const [askingWhy, setAskingWhy] = useState<string>();
  const scan = (code: string, typed: boolean = false): void => {
    setAskingWhy(undefined);
    send({ type: 'scan', code, typed });
  };
  const { camera, keyboard, typeButton } = useScanInput({
    misses: draft.misses,
    tone: verdict?.tone,
    covered: !!askingWhy,
    wants: (code) => !!live && !!stepPickup(draft, { type: 'scan', code, typed: false }, live.task).intent,
    onCode: scan,
    onCannotScan: () => send({ type: 'cannot-scan' }),
  });
  if (!live) return <EndedScreen title="Pickup" taskId={taskId} />;

  const { task, site } = live;
  const toScan = pendingLines(task).flatMap(({ packageBarcode }) => packageBarcode ?? []);
  const report = (barcode: string, reason: string): void => {
    setAskingWhy(undefined);
    send({ type: 'missing', barcode, reason });
  };
  const actions = (
    <Across>
      {toScan.length > 0 && typeButton}
      <Button grow label="Confirm" disabled={unaccounted(draft, task).length > 0} onPress={finish} />
    </Across>
  );
  const overlays = (
    <>
      {keyboard}
      {askingWhy && (
        <Sheet title={`Why is ${askingWhy} missing?`} onClose={() => setAskingWhy(undefined)}>
          <Words kind="small">If it turns up before you confirm, just scan it.</Words>
          {MISSING_REASONS.map((reason) => (
            <Button key={reason} kind="plain" label={reason} onPress={() => report(askingWhy, reason)} />
          ))}
        </Sheet>
      )}
    </>
  );
  const hub = <PlaceCard name={site.name} address={site.addressText} point={site} />;
  // On the way there the hub matters most; after the first scan, the packages do.
  const begun = task.linesFinished > 0;
  return (
    <ScanScreen
      title="Pickup"
      subtitle={`${task.linesFinished} of ${task.lineCount} done`}
      onBack={navigation.goBack}
      step={{ prompt: pickupPrompt(draft, task), verdict }}
      actions={actions}
      overlays={overlays}
    >
      <RefusalNotice entries={entries} />
      {!begun && hub}
      {camera}
      <PackageList task={task} draft={draft} onMissing={setAskingWhy} />
      <SampleCodes codes={toScan.map((code) => ({ label: code, code }))} onCode={scan} />
      {begun && hub}
    </ScanScreen>
  );
}
