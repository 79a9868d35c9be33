import { useEffect, useState } from 'react';

import { INPUT_LIMITS } from '@/lib/api/limits';

const TICK_INTERVAL_MS = 250;
const DELAY_SEC: number = INPUT_LIMITS.signInResendDelaySec;

/** Counts down by the clock, because timers pause while the user is in their mail app. */
export function useResendCountdown() {
  const [startedAtMs, setStartedAtMs] = useState(Date.now);
  const [remainingSec, setRemainingSec] = useState(DELAY_SEC);
  const isRunning = remainingSec > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => {
      setRemainingSec(Math.max(0, DELAY_SEC - Math.floor((Date.now() - startedAtMs) / 1000)));
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRunning, startedAtMs]);

  function restartCountdown() {
    setStartedAtMs(Date.now());
    setRemainingSec(DELAY_SEC);
  }

  return { remainingSec, restartCountdown };
}
