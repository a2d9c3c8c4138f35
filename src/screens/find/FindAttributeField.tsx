import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AttributeField, type AttributeFieldProps } from '~/components/attributes/AttributeField';
import { IconButton } from '~/components/ui/IconButton';

interface TemplateAttributeFieldProps extends AttributeFieldProps {
  /** Null if the next finds have another template, so that no value can be carried. */
  isLocked: boolean | null;
  onLockChange: (attributeId: string, isLocked: boolean) => void;
}

/** Memoized, so that a keystroke renders one field however many the template has. */
export const TemplateAttributeField = memo(function TemplateAttributeField({
  isLocked,
  onLockChange,
  ...fieldProps
}: TemplateAttributeFieldProps): ReactElement {
  const { t } = useTranslation();
  if (isLocked === null) return <AttributeField {...fieldProps} />;

  const { id, label } = fieldProps.attribute;
  const lockButton = (
    <IconButton
      variant="plain"
      icon={isLocked ? 'lock-closed' : 'lock-open-outline'}
      color={isLocked ? 'warning' : 'secondary'}
      label={t(isLocked ? 'quickEntry.releaseLock' : 'attributes.lock', { label })}
      onPress={() => onLockChange(id, !isLocked)}
    />
  );
  const note = isLocked ? t('attributes.lockedNote') : undefined;
  return <AttributeField {...fieldProps} accessory={lockButton} note={note} />;
});

export function OwnAttributeField({
  onEdit,
  ...fieldProps
}: AttributeFieldProps & { onEdit: () => void }): ReactElement {
  const { t } = useTranslation();
  const editButton = (
    <IconButton
      variant="plain"
      icon="create-outline"
      color="secondary"
      label={t('attributes.edit', { label: fieldProps.attribute.label })}
      onPress={onEdit}
    />
  );
  return <AttributeField {...fieldProps} accessory={editButton} note={t('attributes.findOnly')} />;
}
