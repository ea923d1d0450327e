import { MAX_SEARCH_LENGTH } from '@rowpad/protocol/limits';
import { useEffect, useState } from 'react';

import { text } from '@/text';

const TYPING_DEBOUNCE_MS = 250;

/** `input` is what the box shows; `search` follows it after a pause, and a scan at once. */
export function useRecordSearch() {
  const [input, setInput] = useState('');
  const [search, setSearch] = useState('');
  const [scannedCode, setScannedCode] = useState<string | null>(null);

  useEffect(() => {
    if (input.trim() === search) return undefined;
    const timer = setTimeout(() => setSearch(input.trim()), TYPING_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [input, search]);

  /** Returns the scanner's rejection message for a code that cannot be searched for. */
  function handleScan(scannedText: string): string | undefined {
    const code = scannedText.trim();
    if (code.length > MAX_SEARCH_LENGTH) return text.records.scanTooLong;
    setInput(code);
    setSearch(code);
    setScannedCode(code);
    return undefined;
  }

  return { input, search, isScanned: scannedCode === search, setInput, handleScan };
}
