import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '~/components/ui/IconButton';
import { ListRow } from '~/components/ui/ListRow';
import { SectionCaption } from '~/components/ui/SectionCaption';
import type { AttributeDefinition } from '~/lib/attributes/attributeDefinition';

interface DeletedAttributesProps {
  attributes: AttributeDefinition[];
  onRestore: (attribute: AttributeDefinition) => void;
}

export function DeletedAttributes({
  attributes,
  onRestore,
}: DeletedAttributesProps): ReactElement | null {
  const { t } = useTranslation();
  if (attributes.length === 0) return null;
  return (
    <>
      <SectionCaption title={t('templates.deletedAttributes')} />
      {attributes.map((attribute) => (
        <ListRow
          key={attribute.id}
          title={attribute.label}
          description={t('templates.deletedAttributeHint', { key: attribute.key })}
          trailing={
            <IconButton
              icon="arrow-undo-outline"
              label={t('attributes.restoreNamed', { label: attribute.label })}
              onPress={() => onRestore(attribute)}
            />
          }
        />
      ))}
    </>
  );
}
