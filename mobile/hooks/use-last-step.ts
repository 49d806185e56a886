import { useEffect } from 'react';
import { type LastStep, useLastStep } from '@/stores/steps';

/** What the last step of a flow said. It is forgotten when the flow's screen closes. */
export function useLastStepOf(key: string): LastStep {
  const last = useLastStep();
  useEffect(() => () => useLastStep.setState((state) => (state.key === key ? {} : state), true), [key]);
  return last.key === key ? last : {};
}
