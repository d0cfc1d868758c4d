import type { ReactNode } from 'react';

import type { Settings } from '@/domain/settings';
import { useSettings } from '@/state/queries';
import { changeSettings } from '@/state/settings-actions';
import { useStore } from '@/state/store-context';
import { RowCard } from '@/ui/card';
import { Choice, type Option } from '@/ui/choice';
import { Field } from '@/ui/field';
import { SwitchRow } from '@/ui/rows';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

import { DeleteAllRow } from './delete-all-row';
import { BackupRow, CsvRow } from './export-rows';
import { RestoreRow } from './restore-row';
import { useReportFailure } from '../shared/use-report-failure';

const THEME_OPTIONS: Option<Settings['theme']>[] = [
  { value: 'system', label: 'System', testID: 'theme-system' },
  { value: 'light', label: 'Light', testID: 'theme-light' },
  { value: 'dark', label: 'Dark', testID: 'theme-dark' },
];

export function SettingsScreen(): ReactNode {
  const store = useStore();
  const settings = useSettings();
  const reportFailure = useReportFailure();

  function saveSettings(changes: Partial<Settings>): void {
    void reportFailure(changeSettings(store, changes), 'change that setting');
  }

  return (
    <Screen title="Settings">
      <Field label="Scoreboard">
        <RowCard>
          <SwitchRow
            label="Haptics on each tap"
            value={settings.hapticsEnabled}
            onChange={(hapticsEnabled) => saveSettings({ hapticsEnabled })}
            testID="setting-haptics"
          />
          <SwitchRow
            label="Keep the screen awake"
            value={settings.keepAwake}
            onChange={(keepAwake) => saveSettings({ keepAwake })}
            testID="setting-keep-awake"
          />
        </RowCard>
      </Field>
      <Field label="Theme">
        <Choice
          label="Theme"
          options={THEME_OPTIONS}
          value={settings.theme}
          onChange={(theme) => saveSettings({ theme })}
        />
      </Field>
      <Field label="Your data">
        <Text preset="caption">
          Your matches are kept only on this device, never in a cloud. A backup file is the way to
          take them to a new phone.
        </Text>
        <RowCard>
          <BackupRow lastBackupAt={settings.lastBackupAt} />
          <RestoreRow />
          <CsvRow />
          <DeleteAllRow />
        </RowCard>
      </Field>
    </Screen>
  );
}
