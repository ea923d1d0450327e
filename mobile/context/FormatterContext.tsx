import { createContext, useMemo, useState, type ReactNode } from 'react';

import { createFormatter, type Formatter } from '@/format/createFormatter';
import { useReactivation } from '@/store/useReactivation';

import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const FormatterContext = createContext<Formatter | null>(null);

/** Rebuilds the formatter in the foreground, since the time zone or the day may have changed. */
export function FormatterProvider({ children }: { children: ReactNode }) {
  const { clock, system } = useServices();
  // The locale is read once: numbers already typed must keep the meaning of their separators.
  const createCurrentFormatter = useMemo(() => {
    const locale = system.getLocale();
    return () => createFormatter(locale, () => clock.getNow());
  }, [clock, system]);
  const [formatter, setFormatter] = useState(createCurrentFormatter);

  useReactivation(() => setFormatter(createCurrentFormatter()));

  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}

export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext, 'FormatterContext');
}
