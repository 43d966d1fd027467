import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@components/molecules/SegmentedControl';
import { usePreferences, useUpdatePreferences } from '@hooks/usePreferences';

const THEMES = ['system', 'light', 'dark'] as const;

export function ThemePicker(): ReactElement {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const updatePreferences = useUpdatePreferences();
  return (
    <SegmentedControl
      label={t('settings.appearance')}
      options={THEMES.map(value => ({ value, label: t(`settings.themes.${value}`) }))}
      value={preferences.theme}
      onChange={theme => updatePreferences.mutate({ theme })}
    />
  );
}
