import { createContext, useContext, useState, type ReactNode } from 'react';

import { createFormatter, type Formatter } from '@/i18n/formatter';
import { useServices } from '@/services/appServices';

import { useForegroundEffect } from './useForegroundEffect';

const FormatterContext = createContext<Formatter | null>(null);

export function FormatterProvider({ children }: { children: ReactNode }) {
  const { getLocaleSettings } = useServices();
  const [formatter, setFormatter] = useState(() => createFormatter(getLocaleSettings()));

  useForegroundEffect(() => {
    const locale = getLocaleSettings();
    if (JSON.stringify(locale) !== JSON.stringify(formatter.locale)) {
      setFormatter(createFormatter(locale));
    }
  });

  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}

export function useFormatter(): Formatter {
  const formatter = useContext(FormatterContext);
  if (!formatter) {
    throw new Error('useFormatter requires a FormatterProvider');
  }
  return formatter;
}
