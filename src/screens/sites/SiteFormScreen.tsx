import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordForm } from '~/components/RecordForm';
import { PositionField } from '~/components/position/PositionField';
import { QueryScreen } from '~/components/ui/QueryScreen';
import { TextField } from '~/components/ui/TextField';
import type { SqlReader } from '~/db/connection';
import { getSite } from '~/db/sites';
import { useQuery } from '~/hooks/useQuery';
import type { Site } from '~/lib/entities';
import type { RootScreenProps } from '~/navigation/types';
import { useSiteForm } from './useSiteForm';

async function loadSite(reader: SqlReader, siteId: string | undefined): Promise<Site | null> {
  return siteId ? getSite(reader, siteId) : null;
}

function SiteForm({ title, site }: { title: string; site: Site | null }): ReactElement {
  const { t } = useTranslation();
  const form = useSiteForm(site);
  const { fields, updateFields } = form;
  return (
    <RecordForm title={title} deleteLabel={t('sites.delete')} form={form}>
      <TextField
        label={t('common.name')}
        isRequired
        autoFocus={!site}
        placeholder={t('sites.namePlaceholder')}
        error={form.isNameMissing ? t('common.nameRequired') : undefined}
        value={fields.name}
        onChangeText={(name) => updateFields({ name })}
      />
      <PositionField capture={form.capture} />
      <TextField
        label={t('common.notes')}
        multiline
        placeholder={t('sites.notesPlaceholder')}
        value={fields.notes}
        onChangeText={(notes) => updateFields({ notes })}
      />
    </RecordForm>
  );
}

export function SiteFormScreen({ route }: RootScreenProps<'SiteForm'>): ReactElement {
  const { t } = useTranslation();
  const { siteId } = route.params;
  const query = useQuery(loadSite, siteId);
  const title = t(siteId ? 'sites.edit' : 'sites.new');
  if (query.data !== undefined) return <SiteForm title={title} site={query.data} />;
  return <QueryScreen title={title} dismissal="close" query={query} />;
}
