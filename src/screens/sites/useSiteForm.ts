import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordFormActions } from '~/components/RecordForm';
import { type Form, useForm } from '~/hooks/useForm';
import { type PositionCapture, usePositionCapture } from '~/hooks/usePositionCapture';
import { usePositionConfirmation } from '~/hooks/usePositionConfirmation';
import { useDatabase } from '~/hooks/useRecordStorage';
import type { Position, Site } from '~/lib/entities';
import { getSitePosition } from '~/lib/monitoring/siteDistance';
import type { RootNavigation } from '~/navigation/types';
import { saveSite } from '~/operations/sites';
import { useStores } from '~/stores/context';
import { useSiteDeletion } from './useSiteDeletion';

interface SiteFormState extends Form<Pick<Site, 'name' | 'notes'>>, RecordFormActions {
  capture: PositionCapture;
  isNameMissing: boolean;
}

/** The automatic fix of a new site is not the user's input. */
function isPositionEdited(site: Site | null, { lat, lon, positionSource }: Position): boolean {
  return site ? lat !== site.lat || lon !== site.lon : positionSource === 'manual';
}

/** `initialSite` is null for a new site. */
export function useSiteForm(initialSite: Site | null): SiteFormState {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const database = useDatabase();
  const { screenResults } = useStores();
  const confirmSiteDeletion = useSiteDeletion();
  const [site] = useState(initialSite);
  // A saved site may be edited anywhere, so only a new one captures a position unasked.
  const capture = usePositionCapture(getSitePosition(site), site ? 'omitted' : 'acquiring');
  const confirmPosition = usePositionConfirmation(capture, t('sites.noPositionMessage'));
  const form = useForm(
    { name: site?.name ?? '', notes: site?.notes ?? '' },
    isPositionEdited(site, capture.position),
  );
  const hasName = form.fields.name.trim() !== '';

  function closeSavedForm(siteId: string): void {
    navigation.goBack();
    if (!site) screenResults.submitResult('SiteForm', siteId);
  }

  async function saveAndClose(): Promise<void> {
    if (hasName && !(await confirmPosition())) return;
    form.submitForm({
      isValid: hasName,
      saveFields: () => saveSite(database, { ...form.fields, ...capture.position }, site),
      onSaved: closeSavedForm,
    });
  }

  function returnHome(): void {
    form.allowLeave();
    navigation.popToTop();
  }

  return {
    ...form,
    capture,
    isNameMissing: form.isSubmitted && !hasName,
    saveAndClose,
    confirmDeletion: site && (() => confirmSiteDeletion(site, returnHome)),
  };
}
