import type { AttributeDefinition } from './attributeDefinition';

export type AttributeEditorResult =
  { action: 'save'; attribute: AttributeDefinition } | { action: 'delete'; attributeId: string };
