import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useMemo } from 'react';
import { AddAttributeRow } from '~/components/attributes/AddAttributeRow';
import type { AttributeFieldProps } from '~/components/attributes/AttributeField';
import type { AttributeDefinition } from '~/lib/attributes/attributeDefinition';
import type { AttributeInput } from '~/lib/attributes/attributeValues';
import {
  editOwnAttribute,
  isAttributeLocked,
  listFormAttributes,
} from '~/lib/finds/findAttributes';
import { listRestorableAttributes } from '~/lib/templates/templateChanges';
import type { FindFormData } from '~/operations/findForm';
import { useStores } from '~/stores/context';
import { OwnAttributeField, TemplateAttributeField } from './FindAttributeField';
import type { FindDraftState } from './useFindDraft';

type FindAttributesProps = Pick<FindFormData, 'templateAttributes' | 'lockedValues'> &
  Pick<FindDraftState, 'draft' | 'updateDraft'> &
  Pick<AttributeFieldProps, 'context' | 'isValidated' | 'registerField'>;

/** The template's attributes, the find's own, and "+ Attribute". */
export function FindAttributes({
  templateAttributes,
  lockedValues,
  draft,
  updateDraft,
  ...sharedProps
}: FindAttributesProps): ReactElement {
  const navigation = useNavigation();
  const { screenResults } = useStores();
  const { ownAttributes } = draft;
  const attributes = useMemo(
    () => listFormAttributes(templateAttributes, ownAttributes),
    [templateAttributes, ownAttributes],
  );
  const setInput = useCallback(
    (id: string, input: AttributeInput) =>
      updateDraft(({ values }) => ({ values: { ...values, [id]: input } })),
    [updateDraft],
  );
  const setLockState = useCallback(
    (id: string, isLocked: boolean) =>
      updateDraft(({ lockStates }) => ({ lockStates: { ...lockStates, [id]: isLocked } })),
    [updateDraft],
  );

  function openEditor(attribute?: AttributeDefinition): void {
    screenResults.expectResult('AttributeEditor', (result) =>
      updateDraft((current) => editOwnAttribute(current, result)),
    );
    navigation.navigate('AttributeEditor', {
      attribute,
      hasValues: attribute !== undefined && draft.values[attribute.id] !== undefined,
      formKeys: attributes.map(({ key }) => key),
      deletedAttributes: listRestorableAttributes(templateAttributes, attributes),
      findTemplateId: draft.templateId,
    });
  }

  function renderField(attribute: AttributeDefinition): ReactElement {
    const { id } = attribute;
    const fieldProps = { ...sharedProps, attribute, input: draft.values[id], onChange: setInput };
    return ownAttributes.includes(attribute) ? (
      <OwnAttributeField key={id} {...fieldProps} onEdit={() => openEditor(attribute)} />
    ) : (
      <TemplateAttributeField
        key={id}
        {...fieldProps}
        isLocked={lockedValues && isAttributeLocked(draft, lockedValues, id)}
        onLockChange={setLockState}
      />
    );
  }

  return (
    <>
      {attributes.map(renderField)}
      <AddAttributeRow onPress={openEditor} />
    </>
  );
}
