import { useEffect } from 'react';
import { type LastStep, useLastStep } from '@/stores/flows';

/** What the last step of a task said. It is forgotten when the task's screen closes. */
export function useLastStepOf(taskId: string): LastStep {
  const last = useLastStep();
  useEffect(() => () => useLastStep.setState((state) => (state.key === taskId ? {} : state), true), [taskId]);
  return last.key === taskId ? last : {};
}
