import type { Setup } from '@fieldops/domain/api/files';
import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement, useState } from 'react';
import { Button } from '@/components/button';
import { Card, Row } from '@/components/card';
import { PrintSheet } from '@/components/print-labels-button';
import { ProgressBar } from '@/components/progress-bar';
import { Words } from '@/components/words';
import type { IconName } from '@/constants/icons';
import { useRoutes } from '@/hooks/use-routes';
import { useSite } from '@/hooks/use-site';
import { refreshAll } from '@/stores/session';
import { ImportSheet } from '../catalog/import-sheet';
import { SiteSheet } from '../catalog/site-sheet';

type Step = keyof Setup;

const STEPS: { step: Step; icon: IconName; title: string; detail: string; action: string }[] = [
  {
    step: 'site',
    icon: 'business-outline',
    title: 'Site',
    detail: 'No sites yet — create one',
    action: 'Create a site',
  },
  { step: 'items', icon: 'cube-outline', title: 'Items', detail: 'From a CSV or xlsx file', action: 'Import items' },
  {
    step: 'locations',
    icon: 'grid-outline',
    title: 'Locations',
    detail: 'A list of bin codes is enough',
    action: 'Import locations',
  },
  {
    step: 'stock',
    icon: 'layers-outline',
    title: 'Opening stock',
    detail: 'What each bin holds today',
    action: 'Import opening stock',
  },
  {
    step: 'labels',
    icon: 'barcode-outline',
    title: 'Labels',
    detail: 'One for each bin, unless they have their own',
    action: 'Print labels',
  },
  {
    step: 'workers',
    icon: 'people-outline',
    title: 'Workers',
    detail: 'Have them sign in, then give each a site and a skill',
    action: 'Approve workers',
  },
  {
    step: 'task',
    icon: 'swap-horizontal',
    title: 'First task',
    detail: 'Ask for a move between two bins',
    action: 'Create the first task',
  },
];

/** Leads an admin from an empty server to a first task. A step can be skipped by opening a later one. */
export function SetupGuide({ setup }: { setup: Setup }): ReactElement {
  const [routes, tabs] = [useRoutes(), useNavigation<NavigationProp<{ People: undefined }>>()];
  const { site } = useSite();
  const [open, setOpen] = useState<Step>();
  const done = STEPS.filter(({ step }) => setup[step]).length;
  const next = STEPS.find(({ step }) => !setup[step]);

  const start = (step: Step): void => {
    if (step === 'workers') tabs.navigate('People');
    else if (step === 'task' && site) routes.navigate('TaskForm', { siteId: site.id });
    else setOpen(step);
  };
  const close = (): void => {
    setOpen(undefined);
    refreshAll();
  };
  return (
    <Card glow>
      <Words kind="header" role="heading">
        Set up your warehouse
      </Words>
      <Words kind="small">{`${done} of ${STEPS.length} steps done`}</Words>
      <ProgressBar label="Setup" share={done / STEPS.length} />
      {STEPS.map(({ step, icon, title, detail, action }) => (
        <Fragment key={step}>
          <Row
            icon={setup[step] ? 'checkmark' : icon}
            tone={setup[step] ? 'good' : step === next?.step ? 'accent' : 'muted'}
            title={title}
            detail={setup[step] ? 'Done' : detail}
            onPress={site && step !== 'site' && step !== next?.step ? () => start(step) : undefined}
          />
          {step === next?.step && <Button label={action} onPress={() => start(step)} />}
        </Fragment>
      ))}
      {open === 'site' && <SiteSheet onClose={close} />}
      {(open === 'items' || open === 'locations' || open === 'stock') && <ImportSheet first={open} onClose={close} />}
      {open === 'labels' && site && <PrintSheet label="Print bin labels" siteId={site.id} onClose={close} />}
    </Card>
  );
}
