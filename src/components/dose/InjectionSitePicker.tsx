import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, ListRow, Row, Text } from '@/components/ui';
import { listPreviousInjections } from '@/domain/medication/injectionSites';
import type { InjectionSite, ScheduledDose } from '@/domain/medication/types';
import { useRecentInjections } from '@/hooks/queries/useDoses';
import { useToday } from '@/hooks/useClock';

import { BodyDiagram } from './BodyDiagram';
import { useDoseText } from './useDoseText';

interface SiteProps {
  dose: ScheduledDose;
  /** Never preselected, so that no site is recorded that the user did not choose. */
  site: InjectionSite | null;
}

function usePreviousInjections(dose: ScheduledDose) {
  return listPreviousInjections(useRecentInjections().data ?? [], dose);
}

export function InjectionSiteRow({ dose, site, onPress }: SiteProps & { onPress(): void }) {
  const { t } = useTranslation();
  const [lastInjection] = usePreviousInjections(dose);
  const lastSiteName = lastInjection && t(`dose.site.names.${lastInjection.site}`).toLowerCase();
  return (
    <ListRow
      icon="target"
      title={t(site ? `dose.site.names.${site}` : 'dose.site.title')}
      subtitle={lastSiteName ? t('dose.site.last', { site: lastSiteName }) : t('common.optional')}
      onPress={onPress}
    />
  );
}

export function InjectionSitePicker(props: SiteProps & { onSelect(site: InjectionSite): void }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDoseText();
  const today = useToday();
  const injections = usePreviousInjections(props.dose);
  return (
    <>
      <Column>
        <Text role="heading" variant="heading">
          {t('dose.site.title')}
        </Text>
        <Text tone="neutral">{t('dose.site.advice')}</Text>
      </Column>
      <BodyDiagram
        selectedSite={props.site}
        lastSite={injections[0]?.site ?? null}
        onSelect={props.onSelect}
      />
      {injections.length > 0 && (
        <Column gap="xs">
          <Text role="heading" variant="captionStrong">
            {t('dose.site.recent')}
          </Text>
          {injections.map(({ id, site, takenAt }, index) => (
            <Row key={id} gap="xs" style={styles.injection}>
              <Text variant="caption" tone={index === 0 ? 'warning' : undefined}>
                {t(`dose.site.names.${site}`)}
              </Text>
              <Text variant="caption" tone="neutral">
                {formatDayAndTime(takenAt, today)}
              </Text>
            </Row>
          ))}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  injection: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
