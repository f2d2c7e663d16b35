import { useTranslation } from 'react-i18next';

import { Card, ListCard, ListRow, SectionHeader, Text, type IconName } from '@/components/ui';
import type { Embryo } from '@/domain/embryo/types';
import type { Tone } from '@/theme';

const STATUS_ICONS: Record<Embryo['status'], { icon: IconName; tone: Tone }> = {
  frozen: { icon: 'snowflake', tone: 'info' },
  transferred: { icon: 'sprout-outline', tone: 'brand' },
  not_continued: { icon: 'leaf', tone: 'neutral' },
};

interface EmbryoListProps {
  title: string;
  emptyMessage: string;
  embryos: readonly Embryo[];
  /** Returns the first part of a row's subtitle. */
  describeEmbryo(embryo: Embryo): string;
  onPress(embryo: Embryo): void;
}

export function EmbryoList(props: EmbryoListProps) {
  const { title, emptyMessage, embryos, describeEmbryo, onPress } = props;
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={title} />
      {embryos.length === 0 ? (
        <Card>
          <Text tone="neutral">{emptyMessage}</Text>
        </Card>
      ) : (
        <ListCard>
          {embryos.map((embryo) => (
            <ListRow
              key={embryo.id}
              {...STATUS_ICONS[embryo.status]}
              title={[
                t('embryo.name', { number: embryo.number }),
                t('embryo.day', { day: embryo.day }),
                embryo.grade,
              ]
                .filter(Boolean)
                .join(' · ')}
              subtitle={[
                describeEmbryo(embryo),
                embryo.pgtResult !== 'not_tested' && t(`embryo.pgtResults.${embryo.pgtResult}`),
              ]
                .filter(Boolean)
                .join(' · ')}
              onPress={() => onPress(embryo)}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}
