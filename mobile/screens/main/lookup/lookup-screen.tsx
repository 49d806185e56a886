import { PAGE_SIZE } from '@fieldops/domain/limits';
import { type ReactElement, useEffect, useState } from 'react';
import { Choices } from '@/components/button';
import { Across, Card, Row } from '@/components/card';
import { NextStep } from '@/components/scanner/next-step';
import { Screen } from '@/components/screen';
import { Words } from '@/components/words';
import type { RouteProps } from '@/constants/routes';
import { useScanAnything } from '@/hooks/use-scan-anything';
import { useScanInput } from '@/hooks/use-scan-input';
import { useSite } from '@/hooks/use-site';
import { FREE_MOVE, keepDraft, useDrafts } from '@/stores/drafts';
import { standingFreeMove, useLastStep } from '@/stores/flows';
import { BinView } from './bin-view';

const PROMPT = { title: 'Scan a bin or an item', detail: 'See its stock, or move it now' };

function leave(): void {
  if (standingFreeMove()?.draft.carried.length === 0) void keepDraft(FREE_MOVE, undefined);
  if (useLastStep.getState().key === FREE_MOVE) useLastStep.setState({}, true);
}

/** Waits for any scan, and shows where a scanned item is. A scanned bin takes the screen over. */
export function LookupScreen({ route, navigation }: RouteProps<'Lookup'>): ReactElement {
  const { facts, read, scan, openBin } = useScanAnything();
  const { site, sites, chooseSite } = useSite();
  const [misses, setMisses] = useState(0);
  const verdict = useLastStep((state) => (state.key === FREE_MOVE ? state.verdict : undefined));
  const { scanner, typeButton } = useScanInput({
    misses,
    tone: verdict?.tone,
    wants: (code) => read(code).kind !== 'unknown',
    onCode: (code, typed) => {
      setMisses(read(code).kind === 'unknown' ? misses + 1 : 0);
      scan(code, typed);
    },
    onCannotScan: () => setMisses(misses + 1),
  });
  useDrafts((state) => state[FREE_MOVE]);
  useEffect(() => leave, []);
  const standing = standingFreeMove();
  if (standing) return <BinView {...standing} onBack={navigation.goBack} />;

  const item = facts?.stock.item(route.params.itemId ?? '');
  const places = (item && facts?.stock.whereabouts(item.id)) ?? [];
  const footer = (
    <>
      <NextStep prompt={misses === 1 ? { title: 'Try once more', detail: PROMPT.title } : PROMPT} verdict={verdict} />
      <Across>{typeButton}</Across>
    </>
  );
  return (
    <Screen title={item?.name ?? 'Look up'} subtitle={site?.name} onBack={navigation.goBack} footer={footer}>
      {scanner}
      {sites.length > 1 && (
        <Choices
          label="Site"
          options={sites.map(({ id, name }) => ({ value: id, label: name }))}
          chosen={site?.id}
          onPress={chooseSite}
        />
      )}
      {item && <Words kind="label">Where {item.sku} is</Words>}
      {item && (
        <Card>
          {places.length === 0 && <Words kind="small">None is on record at this site.</Words>}
          {places.slice(0, 4 * PAGE_SIZE).map(({ location, qty }) => (
            <Row
              key={location.id}
              title={location.code}
              end={<Words kind="header">{qty}</Words>}
              onPress={() => openBin(location.id, true)}
            />
          ))}
        </Card>
      )}
    </Screen>
  );
}
