import { SECOND_MS } from '@dispatch/common/domain/durations';
import { useEffect, useState } from 'react';

const GUARD_DURATION_MS = SECOND_MS;

/** True just after mounting. A button that replaces another must ignore that one's second tap. */
export function useDoubleTapGuard(): boolean {
  const [isGuarded, setIsGuarded] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsGuarded(false), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return isGuarded;
}
