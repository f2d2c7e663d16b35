import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, ListRow, OptionCard, Sheet } from '@/components/ui';
import { useSetting } from '@/store/settingsStore';
import { THEME_MODE_SETTING } from '@/theme';

const THEME_MODES = ['system', 'light', 'dark'] as const;

export function AppearanceRow() {
  const { t } = useTranslation();
  const [selectedMode, setSelectedMode] = useSetting(THEME_MODE_SETTING);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);
  return (
    <>
      <ListRow
        icon="circle-half-full"
        title={t('me.appearance.title')}
        subtitle={t(`me.appearance.modes.${selectedMode}`)}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('me.appearance.title')}
        onClose={closeSheet}
        footer={<Button label={t('common.done')} onPress={closeSheet} />}
      >
        <Column role="radiogroup" gap="sm">
          {THEME_MODES.map((mode) => (
            <OptionCard
              key={mode}
              title={t(`me.appearance.modes.${mode}`)}
              isSelected={mode === selectedMode}
              onPress={() => setSelectedMode(mode)}
            />
          ))}
        </Column>
      </Sheet>
    </>
  );
}
