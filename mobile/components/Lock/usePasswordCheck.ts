import { useRef, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useLock, useSettings } from '@/context/SettingsContext';
import { MAX_FAILED_TRIES } from '@/store/lockStore';
import { text } from '@/text';

type Failure = 'missing' | 'wrong' | 'blocked' | 'unreadable';

/** The current password's input and check, for the lock screen and for Settings. */
export function usePasswordCheck() {
  const { haptics } = useServices();
  const { checkPassword, blockedSeconds } = useLock((lock) => lock);
  const triesLeft = MAX_FAILED_TRIES - useSettings((settings) => settings.failedTries);
  const [password, setPassword] = useState('');
  const [failure, setFailure] = useState<Failure>();
  const [isChecking, setChecking] = useState(false);
  const isRunning = useRef(false);

  async function verifyPassword(): Promise<boolean> {
    // The return key can repeat before the next render, and must not spend a second try.
    if (isRunning.current) return false;
    isRunning.current = true;
    setFailure(undefined);
    setChecking(true);
    const result = password
      ? await checkPassword(password).catch(() => 'unreadable' as const)
      : 'missing';
    isRunning.current = false;
    setChecking(false);
    if (result === 'correct') return true;
    haptics.signalError();
    setPassword('');
    setFailure(result);
    return false;
  }

  const errors: Record<Failure, string | undefined> = {
    missing: text.lock.passwordMissing,
    wrong: text.lock.wrongPassword(triesLeft),
    blocked: undefined,
    unreadable: text.lock.checkFailed,
  };

  return {
    verifyPassword,
    isChecking,
    blockedSeconds,
    isBlocked: blockedSeconds > 0,
    fieldProps: {
      value: password,
      onChangeText: setPassword,
      error: failure && errors[failure],
      readOnly: blockedSeconds > 0,
    },
  };
}
