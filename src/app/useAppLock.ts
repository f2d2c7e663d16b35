import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getMinutesBetween } from '@/domain/time/instant';
import type { Instant } from '@/domain/time/types';
import { useServices } from '@/services/appServices';
import type { LifecycleState } from '@/services/appLifecycle';
import { APP_LOCK_SETTING } from '@/store/privacySettings';
import { useSetting } from '@/store/settingsStore';
import { showToast } from '@/store/toastStore';

/** Android reports its share sheet, camera and permission dialogs as time in the background. */
const LOCK_TIMEOUT_MINUTES = 1;

interface Absence {
  start: Instant;
  /** A prompt can itself send the app to the background, and must not cause another prompt. */
  beganDuringPrompt: boolean;
}

interface AppLockState {
  isLocked: boolean;
  /** Also true in the background, so that no content shows on return before the lock does. */
  isCovered: boolean;
  requestUnlock(): void;
}

export function useAppLock(): AppLockState {
  const { t } = useTranslation();
  const { appLock, appLifecycle, clock } = useServices();
  const [isEnabled, setIsEnabled] = useSetting(APP_LOCK_SETTING);
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [isInBackground, setIsInBackground] = useState(false);
  const absence = useRef<Absence | null>(null);
  const isPromptOpen = useRef(false);

  async function requestUnlock() {
    if (isPromptOpen.current) {
      return;
    }
    isPromptOpen.current = true;
    const result = await appLock.authenticate(t('me.lock.prompt'));
    isPromptOpen.current = false;
    if (absence.current) {
      // Time spent in the prompt does not count towards the timeout.
      absence.current.start = clock.getNow();
    }
    setIsLocked(result === 'rejected');
    // Removing the passcode takes the passcode, and she must never lose access to her schedule.
    if (result === 'unavailable') {
      showToast({ message: t('me.lock.turnedOff') });
      await setIsEnabled(false);
    }
  }

  const handleLifecycleChange = useEffectEvent((state: LifecycleState) => {
    if (state === 'background' && isEnabled) {
      absence.current ??= { start: clock.getNow(), beganDuringPrompt: isPromptOpen.current };
      setIsInBackground(true);
    } else if (state === 'active' && absence.current) {
      const { start, beganDuringPrompt } = absence.current;
      const elapsedMinutes = getMinutesBetween(start, clock.getNow());
      // A negative duration means that the phone's clock was set back.
      const hasTimedOut = elapsedMinutes >= LOCK_TIMEOUT_MINUTES || elapsedMinutes < 0;
      absence.current = null;
      setIsInBackground(false);
      if (hasTimedOut || (isLocked && !beganDuringPrompt)) {
        setIsLocked(true);
        void requestUnlock();
      }
    }
  });
  const promptAtLaunch = useEffectEvent(() => isLocked && requestUnlock());

  useEffect(() => {
    void promptAtLaunch();
    return appLifecycle.subscribe((state) => handleLifecycleChange(state));
  }, [appLifecycle]);

  return { isLocked, isCovered: isLocked || isInBackground, requestUnlock };
}
