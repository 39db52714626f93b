import { useEffect, useState } from 'react';

/** Leaves most of a 60 Hz frame to touches and rendering. */
const SLICE_DURATION_MS = 6;

interface Progress<Value> {
  /** The last yielded value, or null before the first slice. */
  value: Value | null;
  isDone: boolean;
}

/** Runs `steps` in short slices while `isEnabled`, and resumes where it stopped. */
export const useSlicedComputation = <Value>(
  steps: Iterator<Value, void>,
  isEnabled: boolean,
): Progress<Value> => {
  const [latest, setLatest] = useState<{ steps: typeof steps; value: Value } | null>(null);
  const [finishedSteps, setFinishedSteps] = useState<typeof steps | null>(null);

  useEffect(() => {
    if (!isEnabled) return undefined;
    let publishedValue: Value | undefined;

    const runSlice = (): void => {
      const deadlineMs = performance.now() + SLICE_DURATION_MS;
      do {
        const step = steps.next();
        if (step.done) {
          setFinishedSteps(steps);
          return;
        }
        if (step.value !== publishedValue) setLatest({ steps, value: step.value });
        publishedValue = step.value;
      } while (performance.now() < deadlineMs);
      timeoutId = setTimeout(runSlice);
    };

    let timeoutId = setTimeout(runSlice);
    return () => clearTimeout(timeoutId);
  }, [steps, isEnabled]);

  return { value: latest?.steps === steps ? latest.value : null, isDone: finishedSteps === steps };
};
