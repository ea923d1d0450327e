import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/context/FormatterContext';
import { formatByteCount } from '@/format/formatByteCount';
import { text } from '@/text';

import { useClearCache } from './useClearCache';

export function ClearCacheRow() {
  const { separators } = useFormatter();
  const { byteCount, step, setStep, clearCache } = useClearCache();
  const size = byteCount === undefined ? undefined : formatByteCount(byteCount, separators);

  return (
    <>
      <ListRow
        icon="trash-outline"
        tone="neutral"
        title={text.settings.clearCache}
        subtitle={text.settings.cacheSummary(size)}
        onPress={() => setStep('confirming')}
      />
      <ConfirmSheet
        isVisible={step !== 'idle'}
        isBusy={step === 'clearing'}
        isDestructive
        icon="trash-outline"
        title={text.settings.clearCacheTitle}
        message={text.settings.clearCacheMessage}
        confirmLabel={text.settings.clearCacheAction}
        onConfirm={() => void clearCache()}
        onClose={() => setStep('idle')}
      />
    </>
  );
}
