import type { Step } from '@test/reliability/Step';

/** Indexes `steps` cyclically, so a child on fast storage never exhausts them. */
export function getStep(steps: readonly Step[], stepIndex: number): Step {
  const step = steps[stepIndex % steps.length];
  if (!step) {
    throw new Error('steps must not be empty');
  }
  return step;
}
