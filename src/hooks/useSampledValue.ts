import { useEffect, useEffectEvent, useState } from 'react';
import { shallow } from 'zustand/shallow';

export const SAMPLE_INTERVAL_MS = 200;

/** Brings a per-frame value into React at 5 Hz, and renders only when it has changed. */
export const useSampledValue = <Value>(readValue: () => Value, isEnabled: boolean): Value => {
  const [value, setValue] = useState(readValue);
  const sampleValue = useEffectEvent(() => {
    const nextValue = readValue();
    if (!shallow(value, nextValue)) setValue(nextValue);
  });

  useEffect(() => {
    if (!isEnabled) return undefined;
    const intervalId = setInterval(() => sampleValue(), SAMPLE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isEnabled]);

  return value;
};
