import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '~/components/ui/ListRow';
import { type Option, OptionSheet } from '~/components/ui/OptionSheet';
import { Text } from '~/components/ui/Text';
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
  const [isOpen, setIsOpen] = useState(false);
  const titleKey: ChoiceSetting = settingKey;
  const title = t(`settings.${titleKey}`);
  const valueText = (
    <Text variant="label" color="secondary" numberOfLines={2} className="max-w-[45%] text-right">
      {options.find((option) => option.value === value)?.label}
    </Text>
  );
  return (
    <>
      <ListRow
        title={title}
        description={description}
        trailing={valueText}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          selectedValue={value}
          onSelect={(selectedValue) => updateSettings({ [settingKey]: selectedValue })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
