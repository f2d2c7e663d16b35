import { memo, useMemo } from 'react';

import { SupplyBanner } from '@/components/dose/SupplyBanner';
import { AfterTransferCard } from '@/components/embryo/AfterTransferCard';
import { ReminderProblemBanner } from '@/components/reminder/ReminderProblemBanner';
import { getTriggerPhase } from '@/domain/cycle/triggerShot';
import type { CycleDetail } from '@/domain/cycle/types';
import type { LocalDate } from '@/domain/time/types';
import { listMarkedDates, type AgendaItem, type DaySource } from '@/domain/today/agenda';
import { useClock } from '@/hooks/useClock';

import type { ZoneChange } from '../useZoneChange';
import { Agenda, OverdueTasks } from './Agenda';
import { CyclePrompts } from './CyclePrompts';
import { MissedDosesBanners } from './MissedDosesBanners';
import { StageCard } from './StageCard';
import { TriggerCard } from './TriggerCard';
import { WeekStrip } from './WeekStrip';
import { ZoneChangeBanner } from './ZoneChangeBanner';

// The day re-renders each minute, which changes neither of these.
const MemoizedWeekStrip = memo(WeekStrip);
const MemoizedStageCard = memo(StageCard);

interface DayContentProps {
  source: DaySource;
  selectedDate: LocalDate;
  zoneChange: ZoneChange | null;
  onSelectDate(date: LocalDate): void;
  onOpenItem(item: AgendaItem): void;
}

/** One cycle's card leads, so that the day's first item stays in view on a small phone. */
export function DayContent(props: DayContentProps) {
  const { source, selectedDate, zoneChange, onSelectDate, onOpenItem } = props;
  const { now, zone, today } = useClock();
  const { cycles } = source;
  const markedDates = useMemo(() => listMarkedDates(source, zone), [source, zone]);
  const leadingCycle =
    cycles.find(({ triggerShot }) => triggerShot && getTriggerPhase(triggerShot, now)) ?? cycles[0];

  function renderCard(cycle: CycleDetail) {
    const shot = cycle.triggerShot;
    const phase = shot && getTriggerPhase(shot, now);
    return shot && phase ? (
      <TriggerCard
        key={cycle.id}
        shot={shot}
        phase={phase}
        onOpen={() => onOpenItem({ type: 'trigger', shot })}
      />
    ) : (
      <MemoizedStageCard key={cycle.id} cycle={cycle} />
    );
  }

  return (
    <>
      <MemoizedWeekStrip
        selectedDate={selectedDate}
        markedDates={markedDates}
        onSelectDate={onSelectDate}
      />
      {leadingCycle && renderCard(leadingCycle)}
      <ReminderProblemBanner />
      {zoneChange && <ZoneChangeBanner {...zoneChange} />}
      <Agenda source={source} onOpenItem={onOpenItem} onBackToToday={() => onSelectDate(today)} />
      {source.date === today &&
        cycles.map((cycle) => <AfterTransferCard key={cycle.id} cycle={cycle} />)}
      {cycles.map((cycle) => (
        <CyclePrompts key={cycle.id} cycle={cycle} onOpenItem={onOpenItem} />
      ))}
      <SupplyBanner />
      <MissedDosesBanners counts={source.olderMissedDoses} />
      <OverdueTasks tasks={source.overdueTasks} onOpenItem={onOpenItem} />
      {cycles.filter((cycle) => cycle !== leadingCycle).map(renderCard)}
    </>
  );
}
