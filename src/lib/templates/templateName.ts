import type { TFunction } from 'i18next';
import { labelSchema, MAX_LABEL_LENGTH } from '../attributes/attributeSchemas';
import { listViolations, type Violation } from '../attributes/violations';
import { BASIC_TEMPLATE_ID, BASIC_TEMPLATE_NAME, type Template } from '../entities';

type NamedTemplate = Pick<Template, 'id' | 'name'>;

/** Translates the built-in template's name, unless the user has renamed it. */
export function getTemplateName({ id, name }: NamedTemplate, t: TFunction): string {
  return id === BASIC_TEMPLATE_ID && name === BASIC_TEMPLATE_NAME
    ? t('common.basicTemplate')
    : name;
}

function isNameTaken(name: string, templates: readonly NamedTemplate[], t: TFunction): boolean {
  return templates
    .flatMap((template) => [template.name, getTemplateName(template, t)])
    .some((takenName) => takenName.toLowerCase() === name.toLowerCase());
}

export function validateTemplateName(
  name: string,
  otherTemplates: readonly NamedTemplate[],
  t: TFunction,
): Violation | undefined {
  if (isNameTaken(name, otherTemplates, t)) return { code: 'duplicateName', path: '' };
  return listViolations(labelSchema, name)[0];
}

/** Appends ` (2)`, ` (3)` and so on to `name` until none of `otherTemplates` has it. */
export function getUniqueName(
  name: string,
  otherTemplates: readonly NamedTemplate[],
  t: TFunction,
): string {
  let candidate = name;
  for (let copyNumber = 2; isNameTaken(candidate, otherTemplates, t); copyNumber += 1) {
    const suffix = ` (${copyNumber})`;
    candidate = name.slice(0, MAX_LABEL_LENGTH - suffix.length) + suffix;
  }
  return candidate;
}
