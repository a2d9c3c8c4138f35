import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Screen } from '~/components/ui/Screen';
import { SectionCaption } from '~/components/ui/SectionCaption';
import { TextField } from '~/components/ui/TextField';
import { listTemplates } from '~/db/templates';
import { useLanguage } from '~/hooks/useLanguage';
import { useQuery } from '~/hooks/useQuery';
import { useSetting, useUpdateSettings } from '~/hooks/useSettings';
import { LANGUAGES } from '~/i18n/languages';
import { formatAccuracy, formatCoordinates } from '~/lib/position/formatCoordinates';
import { getTemplateName } from '~/lib/templates/templateName';
import { SettingRow } from './SettingRow';

const ACCURACY_THRESHOLDS_M = [5, 10, 15, 20, 30, 50, 100, 250];
const EXAMPLE_COORDINATES = { lat: 48.24731, lon: 11.67102 };

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const defaultObservers = useSetting('defaultObservers');
  const updateSettings = useUpdateSettings();
  const templates = useQuery(listTemplates).data ?? [];

  return (
    <Screen title={t('menu.settings')}>
      <KeyboardAwareScrollView bottomOffset={48} keyboardShouldPersistTaps="handled">
        <SectionCaption title={t('settings.displaySection')} />
        <SettingRow
          settingKey="language"
          options={(['system', ...LANGUAGES] as const).map((value) => ({
            value,
            label: t(`settings.languages.${value}`),
          }))}
        />
        <SettingRow
          settingKey="theme"
          options={(['system', 'light', 'dark'] as const).map((value) => ({
            value,
            label: t(`settings.themes.${value}`),
          }))}
        />
        <SettingRow
          settingKey="coordFormat"
          options={(['decimal', 'dms'] as const).map((value) => ({
            value,
            label: t(`settings.coordFormats.${value}`),
            description: formatCoordinates(EXAMPLE_COORDINATES, value, language),
          }))}
        />
        <SectionCaption title={t('menu.recordingSection')} />
        <SettingRow
          settingKey="defaultTemplateId"
          options={templates.map((template) => ({
            value: template.id,
            label: getTemplateName(template, t),
          }))}
        />
        <SettingRow
          settingKey="accuracyWarnM"
          description={t('settings.accuracyHint')}
          options={ACCURACY_THRESHOLDS_M.map((value) => ({ value, label: formatAccuracy(value) }))}
        />
        <TextField
          label={t('settings.defaultObservers')}
          hint={t('settings.defaultObserversHint')}
          placeholder={t('excursions.observersPlaceholder')}
          autoCapitalize="words"
          autoCorrect={false}
          value={defaultObservers}
          onChangeText={(text) => updateSettings({ defaultObservers: text })}
        />
      </KeyboardAwareScrollView>
    </Screen>
  );
}
