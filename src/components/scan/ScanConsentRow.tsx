import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui';

import { useScanConsent } from './useScanConsent';

export function ScanConsentRow() {
  const { t } = useTranslation();
  const [hasConsent, setConsent] = useScanConsent();
  return (
    <SwitchRow
      icon="line-scan"
      title={t('scan.consent.rowTitle')}
      subtitle={t('scan.consent.rowDetail')}
      value={hasConsent}
      onChange={setConsent}
    />
  );
}
