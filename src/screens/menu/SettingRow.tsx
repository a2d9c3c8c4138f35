import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionRow } from '~/components/ui/OptionRow';
import type { Option } from '~/components/ui/OptionSheet';
import { useSetting, useUpdateSettings } from '~/hooks/useSettings';
import type { Settings } from '~/lib/settings';

type ChoiceSetting = 'language' | 'theme' | 'coordFormat' | 'defaultTemplateId' | 'accuracyWarnM';

interface SettingRowProps<Key extends ChoiceSetting> {
  settingKey: Key;
  description?: string;
  options: Option<Settings[Key]>[];
}

export function SettingRow<Key extends ChoiceSetting>({
  settingKey,
  description,
  options,
}: SettingRowProps<Key>): ReactElement {
  const { t } = useTranslation();
  const value = useSetting(settingKey);
  const updateSettings = useUpdateSettings();
  const titleKey: ChoiceSetting = settingKey;
  return (
    <OptionRow
      title={t(`settings.${titleKey}`)}
      description={description}
      options={options}
      value={value}
      onChange={(selectedValue) => updateSettings({ [settingKey]: selectedValue })}
    />
  );
}
