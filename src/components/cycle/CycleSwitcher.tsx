import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Icon, OptionCard, QueryState, Sheet, Text, Touchable } from '@/components/ui';
import type { Cycle } from '@/domain/cycle/types';
import { useCycleCount, useCycles, useSelectedCycle } from '@/hooks/queries/useCycles';
import { useFormatter } from '@/hooks/useFormatter';
import { selectCycle } from '@/store/selectedCycleStore';
import { SPACING } from '@/theme';

/** The header does not scroll, so its text scales no more than the title above it. */
const MAX_LABEL_SCALE = 1.4;

function CycleOptions({ selectedId, onSelected }: { selectedId: string; onSelected(): void }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const cyclesQuery = useCycles();

  function describeCycle(cycle: Cycle): string {
    const status = t(
      cycle.status === 'active' ? 'cycle.switcher.active' : 'cycle.switcher.archived',
    );
    const outcome = cycle.outcome === 'pending' ? [] : [t(`cycle.outcomes.${cycle.outcome}`)];
    return [formatDate(cycle.startDate, 'withYear'), status, ...outcome].join(' · ');
  }

  return (
    <QueryState query={cyclesQuery}>
      {(cycles) => (
        <Column role="radiogroup" gap="sm">
          {cycles.map((cycle) => (
            <OptionCard
              key={cycle.id}
              title={t(`cycle.protocols.${cycle.protocol}`)}
              subtitle={describeCycle(cycle)}
              isSelected={cycle.id === selectedId}
              onPress={() => {
                selectCycle(cycle.id);
                onSelected();
              }}
            />
          ))}
        </Column>
      )}
    </QueryState>
  );
}

/** The subtitle of a tab: names the selected cycle, and opens the list when there are several. */
export function CycleSwitcher() {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const cycleCount = useCycleCount().data ?? 0;
  const selectedCycle = useSelectedCycle().data;
  const [isOpen, setIsOpen] = useState(false);
  if (!selectedCycle) {
    return null;
  }

  const { protocol, startDate, endedOn } = selectedCycle;
  const label = t(endedOn ? 'cycle.switcher.endedLabel' : 'cycle.switcher.label', {
    protocol: t(`cycle.protocols.${protocol}`),
    date: formatDate(endedOn ?? startDate, endedOn ? 'withYear' : 'short'),
  });
  if (cycleCount < 2) {
    return (
      <Text variant="caption" tone="neutral" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {label}
      </Text>
    );
  }
  return (
    <>
      <Touchable
        aria-label={t('cycle.switcher.spokenLabel', { label })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text
          variant="captionStrong"
          tone="brand"
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
        <Icon name="chevron-down" size={18} tone="brand" />
      </Touchable>
      <Sheet isVisible={isOpen} title={t('cycle.switcher.title')} onClose={() => setIsOpen(false)}>
        <CycleOptions selectedId={selectedCycle.id} onSelected={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  // The touch target extends over the title, so that the header keeps its height.
  button: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.xs,
    marginTop: -29,
    paddingTop: 29,
  },
  label: { flexShrink: 1 },
});
