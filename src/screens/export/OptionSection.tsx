import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SwitchRow } from '~/components/ui/ToggleRow';
import type { ExportCounts } from '~/db/exportScope';
import { useLanguage } from '~/hooks/useLanguage';
import { useSetting, useUpdateSettings } from '~/hooks/useSettings';
import { formatByteCount } from '~/lib/numbers';
import { joinDetails } from '~/lib/text';

export function OptionSection({ counts }: { counts: ExportCounts }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const includesPhotos = useSetting('exportIncludesPhotos');
  const csvDialect = useSetting('csvDialect');
  const updateSettings = useUpdateSettings();
  const { photoCount, photoByteCount } = counts;
  return (
    <View className="pt-2">
      <SwitchRow
        title={t('export.includePhotos')}
        description={joinDetails([
          t('counts.photos', { count: photoCount }),
          photoCount > 0 && formatByteCount(photoByteCount, language),
        ])}
        isChecked={includesPhotos}
        onChange={(exportIncludesPhotos) => updateSettings({ exportIncludesPhotos })}
      />
      <SwitchRow
        title={t('export.germanExcel')}
        description={t('export.germanExcelHint')}
        isChecked={csvDialect === 'germanExcel'}
        onChange={(isChecked) =>
          updateSettings({ csvDialect: isChecked ? 'germanExcel' : 'standard' })
        }
      />
    </View>
  );
}
