import type { ReactNode } from 'react';

export function PrivacyGate({ children }: { children: ReactNode }) {
  return children;
}
