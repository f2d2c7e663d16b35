import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, ButtonRow, Chip, Column, ListRow, Row, Sheet, Text } from '@/components/ui';
import { listPreviousInjections } from '@/domain/medication/injectionSites';
import type { InjectionSite, ScheduledDose } from '@/domain/medication/types';
import { useRecentInjections } from '@/hooks/queries/useDoses';
import { useToday } from '@/hooks/useClock';

import { BodyDiagram } from './BodyDiagram';
import { useDoseText } from './useDoseText';

interface InjectionSiteRowProps {
  dose: ScheduledDose;
  site: InjectionSite | null;
  onChange(site: InjectionSite | null): void;
}

/** Names the last site, and opens the body diagram. No site is ever preselected. */
export function InjectionSiteRow({ dose, site, onChange }: InjectionSiteRowProps) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDoseText();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const injections = listPreviousInjections(useRecentInjections().data ?? [], dose);
  const lastSite = injections[0]?.site ?? null;
  const label = t(site ? `dose.site.names.${site}` : 'dose.site.choose');

  function selectSite(selectedSite: InjectionSite | null) {
    onChange(selectedSite);
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        icon="target"
        title={t('dose.site.title')}
        subtitle={
          lastSite
            ? t('dose.site.last', { site: t(`dose.site.names.${lastSite}`).toLowerCase() })
            : t('common.optional')
        }
        trailing={
          <Column style={styles.chip}>
            <Chip
              label={label}
              spokenLabel={`${t('dose.site.title')}, ${label}`}
              isSelected={site !== null}
              onPress={() => setIsOpen(true)}
            />
          </Column>
        }
      />
      <Sheet
        isVisible={isOpen}
        title={t('dose.site.title')}
        onClose={() => setIsOpen(false)}
        footer={
          <ButtonRow>
            {site && (
              <Button
                variant="neutral"
                label={t('dose.site.clear')}
                onPress={() => selectSite(null)}
              />
            )}
            <Button variant="neutral" label={t('common.done')} onPress={() => setIsOpen(false)} />
          </ButtonRow>
        }
      >
        <Text tone="neutral">{t('dose.site.advice')}</Text>
        <BodyDiagram selectedSite={site} lastSite={lastSite} onSelect={selectSite} />
        {injections.length > 0 && (
          <Column gap="xs">
            <Text role="heading" variant="captionStrong">
              {t('dose.site.recent')}
            </Text>
            {injections.map((injection) => (
              <Row key={injection.id}>
                <Column isFlexible>
                  <Text variant="caption">{t(`dose.site.names.${injection.site}`)}</Text>
                </Column>
                <Text variant="caption" tone="neutral">
                  {formatDayAndTime(injection.takenAt, today)}
                </Text>
              </Row>
            ))}
          </Column>
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ chip: { maxWidth: '42%' } });
