import { useEffect, useState } from 'react';

import { showToast } from '@/components/ui/showToast';
import { useSyncEngine } from '@/context/SyncEngineContext';
import { text } from '@/text';

export function useClearCache() {
  const engine = useSyncEngine();
  const [byteCount, setByteCount] = useState<number>();
  const [step, setStep] = useState<'idle' | 'confirming' | 'clearing'>('idle');
  const isClearing = step === 'clearing';

  useEffect(() => {
    if (!isClearing) engine.getCacheByteCount().then(setByteCount, () => setByteCount(undefined));
  }, [engine, isClearing]);

  async function clearCache() {
    setStep('clearing');
    try {
      await engine.clearCache();
      showToast('success', text.settings.cacheCleared);
    } catch {
      showToast('error', text.settings.clearCacheFailed);
    }
    setStep('idle');
  }

  return { byteCount, step, setStep, clearCache };
}
