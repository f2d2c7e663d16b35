import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState, TabScreen } from '@/components/ui';
import { isUnsuccessfulOutcome } from '@/domain/cycle/progress';
import type { LocalDate } from '@/domain/time/types';
import { toLocalDateTime } from '@/domain/time/zone';
import { getDayPart } from '@/domain/today/dayPart';
import { useDaySource } from '@/hooks/queries/useAgenda';
import { useProfile } from '@/hooks/queries/useProfile';
import { useClock } from '@/hooks/useClock';
import { useSelectedCycleStore } from '@/store/selectedCycleStore';

import { AddButton } from './components/AddButton';
import { AgendaSheets } from './components/AgendaSheets';
import { DatePickerButton } from './components/DatePickerButton';
import { DayContent } from './components/DayContent';
import { NoActiveCycleState } from './components/NoActiveCycleState';
import { Shortcuts } from './components/Shortcuts';
import { useOpenItem } from './useOpenItem';
import { useZoneChange } from './useZoneChange';

/** The selection lasts until the date changes, so that a new day always opens on itself. */
function useSelectedDate(today: LocalDate): [LocalDate, (date: LocalDate) => void] {
  const [selection, setSelection] = useState({ date: today, today });
  const selectDate = useCallback((date: LocalDate) => setSelection({ date, today }), [today]);
  return [selection.today === today ? selection.date : today, selectDate];
}

export function TodayScreen() {
  const { t } = useTranslation();
  const { now, zone, today } = useClock();
  const [selectedDate, selectDate] = useSelectedDate(today);
  const openItem = useOpenItem();
  const name = useProfile().data?.nickname;
  const daySource = useDaySource(selectedDate);
  const selectedCycleId = useSelectedCycleStore((state) => state.cycleId);
  const cycles = daySource.data?.cycles ?? [];
  const targetCycle = cycles.find(({ id }) => id === selectedCycleId) ?? cycles[0];
  const zoneChange = useZoneChange(daySource.data?.cycles.length === 0);
  const dayPart = getDayPart(toLocalDateTime(now, zone).time);
  const isGreetingPlain =
    dayPart === 'night' || cycles.some(({ outcome }) => isUnsuccessfulOutcome(outcome));
  const greetingKey = isGreetingPlain ? 'plain' : dayPart;

  return (
    <TabScreen
      title={name ? t(`today.greeting.${greetingKey}`, { name }) : t('common.today')}
      subtitle={
        <DatePickerButton
          selectedDate={selectedDate}
          isEnabled={Boolean(targetCycle)}
          onChange={selectDate}
        />
      }
      headerAction={targetCycle && <AddButton cycle={targetCycle} date={selectedDate} />}
    >
      <QueryState query={daySource}>
        {(source) =>
          targetCycle ? (
            <>
              <DayContent
                source={source}
                selectedDate={selectedDate}
                zoneChange={zoneChange}
                onSelectDate={selectDate}
                onOpenItem={openItem}
              />
              <Shortcuts cycleId={targetCycle.id} />
            </>
          ) : (
            <NoActiveCycleState />
          )
        }
      </QueryState>
      <AgendaSheets onNotificationPress={() => selectDate(today)} />
    </TabScreen>
  );
}
