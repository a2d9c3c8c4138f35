import type { TemplateFields } from '~/operations/templates';
import { AttributeEditorScreen } from '~/screens/templates/AttributeEditorScreen';
import { TemplateEditorScreen } from '~/screens/templates/TemplateEditorScreen';
import { TemplatePreviewScreen } from '~/screens/templates/TemplatePreviewScreen';
import { TemplatesScreen } from '~/screens/templates/TemplatesScreen';
import type { AttributeEditorParams } from '~/screens/templates/useAttributeEditor';
import { FORM_OPTIONS, Stack } from '../stack';

export type TemplateRoutes = {
  Templates: undefined;
  /** Without `templateId`, the editor creates a template. */
  TemplateEditor: { templateId?: string };
  TemplatePreview: TemplateFields;
  AttributeEditor: AttributeEditorParams;
};

export const templateRoutes = (
  <>
    <Stack.Screen name="Templates" component={TemplatesScreen} />
    <Stack.Screen name="TemplateEditor" component={TemplateEditorScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="TemplatePreview" component={TemplatePreviewScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="AttributeEditor" component={AttributeEditorScreen} options={FORM_OPTIONS} />
  </>
);
