import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listSiteSummaries } from '~/db/sites';
import { useQuery } from '~/hooks/useQuery';
import type { FieldProps } from '../ui/FormField';
import { OptionField } from '../ui/OptionField';
import type { Option } from '../ui/OptionSheet';

interface SiteFieldProps extends Pick<FieldProps, 'hint' | 'isRequired'> {
  siteId: string | null;
  onChange: (siteId: string | null) => void;
}

/** Picks a site. Draws nothing while there are no sites. */
export function SiteField({ siteId, ...fieldProps }: SiteFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const sites = useQuery(listSiteSummaries).data ?? [];
  if (sites.length === 0) return null;

  const options: Option<string | null>[] = sites.map(({ id, name }) => ({
    value: id,
    label: name,
  }));
  if (!fieldProps.isRequired) options.unshift({ value: null, label: t('sites.none') });
  return <OptionField label={t('sites.site')} options={options} value={siteId} {...fieldProps} />;
}
