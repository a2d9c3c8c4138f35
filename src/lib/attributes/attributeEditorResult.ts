// TODO: not implemented yet.
export type AttributeEditorResult = object;
