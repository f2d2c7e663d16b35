import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CycleSwitcher } from '@/components/cycle/CycleSwitcher';
import { NoCycleState } from '@/components/cycle/NoCycleState';
import { IconButton, QueryState, SegmentedControl, TabScreen } from '@/components/ui';
import type { CycleDetail } from '@/domain/cycle/types';
import { useSelectedCycle } from '@/hooks/queries/useCycles';
import { useDataViewStore } from '@/store/dataViewStore';
import { SPACING } from '@/theme';

import { AddResultSheet } from './components/AddResultSheet';
import { FollicleList } from './components/FollicleList';
import { HormoneList } from './components/HormoneList';

const TABS = ['hormones', 'follicles'] as const;

function CycleResults({ cycle, onAdd }: { cycle: CycleDetail; onAdd(): void }) {
  const { t } = useTranslation();
  const tab = useDataViewStore((state) => state.tab);
  return (
    <>
      <View style={styles.tabs}>
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`result.tabs.${value}`) }))}
          value={tab}
          onChange={(value) => useDataViewStore.setState({ tab: value })}
        />
      </View>
      {tab === 'hormones' ? (
        <HormoneList cycle={cycle} onAdd={onAdd} />
      ) : (
        <FollicleList cycle={cycle} />
      )}
    </>
  );
}

export function DataScreen() {
  const { t } = useTranslation();
  const cycleQuery = useSelectedCycle();
  const [isAddSheetVisible, setIsAddSheetVisible] = useState(false);
  const selectedCycle = cycleQuery.isError ? null : cycleQuery.data;
  const openAddSheet = () => setIsAddSheetVisible(true);
  return (
    <TabScreen
      title={t('common.tabs.data')}
      subtitle={<CycleSwitcher />}
      isScrollable={!selectedCycle}
      headerAction={
        selectedCycle && (
          <IconButton icon="plus" isTinted label={t('result.add.title')} onPress={openAddSheet} />
        )
      }
    >
      <QueryState query={cycleQuery}>
        {(cycle) =>
          cycle ? (
            <>
              <CycleResults key={cycle.id} cycle={cycle} onAdd={openAddSheet} />
              <AddResultSheet
                cycleId={cycle.id}
                isVisible={isAddSheetVisible}
                onClose={() => setIsAddSheetVisible(false)}
              />
            </>
          ) : (
            <NoCycleState message={t('result.noCycle')} />
          )
        }
      </QueryState>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
