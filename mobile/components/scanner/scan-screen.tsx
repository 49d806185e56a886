import { createContext, type ReactElement, type ReactNode, use, useDeferredValue, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { Screen } from '../screen';
import { NextStep, type NextStepProps } from './next-step';

interface ScanScreenProps {
  title: string;
  subtitle?: string;
  onBack(): void;
  step: NextStepProps | undefined;
  /** The buttons under the next step. */
  actions: ReactNode;
  /** The keyboard scanner and the sheets. They never lag, or a double tap could act twice. */
  overlays: ReactNode;
  children: ReactNode;
}

const CurrentStep = createContext<NextStepProps | undefined>(undefined);

function CurrentStepBar(): ReactNode {
  const step = use(CurrentStep);
  return step && <NextStep {...step} />;
}

/** The screen of every scan flow. A verdict is drawn alone and at once; the rest of the page follows it. */
export function ScanScreen({ step, actions, overlays, ...screen }: ScanScreenProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const footer = (
    <>
      <CurrentStepBar />
      {actions}
    </>
  );
  const page = useDeferredValue(<Screen {...screen} footer={footer} scrollRef={scroller} />);
  // The camera and the card of a new step are at the top.
  const stepOnPage = useDeferredValue(step?.prompt.title);
  useEffect(() => void scroller.current?.scrollTo({ y: 0, animated: false }), [stepOnPage]);
  return (
    <>
      <CurrentStep value={step}>{page}</CurrentStep>
      {overlays}
    </>
  );
}
