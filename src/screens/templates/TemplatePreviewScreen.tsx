import { memo, type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AttributeField } from '~/components/attributes/AttributeField';
import { useFieldScroll } from '~/components/attributes/useFieldScroll';
import { Button } from '~/components/ui/Button';
import { FormScreen } from '~/components/ui/FormScreen';
import { Notice } from '~/components/ui/Notice';
import { useFeedback } from '~/hooks/useFeedback';
import {
  type AttributeInput,
  type AttributeInputs,
  findInvalidAttributeId,
  NEW_FIND_CONTEXT,
} from '~/lib/attributes/attributeValues';
import type { RootScreenProps } from '~/navigation/types';

const MemoizedAttributeField = memo(AttributeField);

/** Shows unsaved attributes as the find form will. Nothing that is entered here is stored. */
export function TemplatePreviewScreen({ route }: RootScreenProps<'TemplatePreview'>): ReactElement {
  const { t } = useTranslation();
  const { name, attributes } = route.params;
  const { showToast } = useFeedback();
  const { scrollRef, contentRef, registerField, scrollToField } = useFieldScroll();
  const [inputs, setInputs] = useState<AttributeInputs>({});
  const [isValidated, setIsValidated] = useState(false);
  const setInput = useCallback(
    (id: string, input: AttributeInput) => setInputs((current) => ({ ...current, [id]: input })),
    [],
  );

  function validateInputs(): void {
    setIsValidated(true);
    const invalidId = findInvalidAttributeId(attributes, inputs, NEW_FIND_CONTEXT);
    if (invalidId) scrollToField(invalidId);
    else showToast({ message: t('templates.previewValid') });
  }

  const hasAttributes = attributes.length > 0;
  return (
    <FormScreen
      title={t('templates.preview')}
      subtitle={name}
      scrollRef={scrollRef}
      footer={
        <Button
          label={t('templates.checkEntries')}
          isDisabled={!hasAttributes}
          onPress={validateInputs}
        />
      }
    >
      <View ref={contentRef} collapsable={false}>
        <Notice message={t(hasAttributes ? 'templates.previewHint' : 'templates.noAttributes')} />
        {attributes.map((attribute) => (
          <MemoizedAttributeField
            key={attribute.id}
            attribute={attribute}
            input={inputs[attribute.id]}
            context={NEW_FIND_CONTEXT}
            isValidated={isValidated}
            registerField={registerField}
            onChange={setInput}
          />
        ))}
      </View>
    </FormScreen>
  );
}
