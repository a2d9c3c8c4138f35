import type { TFunction } from 'i18next';
import { BASIC_TEMPLATE_ID, BASIC_TEMPLATE_NAME, type Template } from '../entities';

/** Translates the built-in template's name, unless the user has renamed it. */
export function getTemplateName({ id, name }: Pick<Template, 'id' | 'name'>, t: TFunction): string {
  return id === BASIC_TEMPLATE_ID && name === BASIC_TEMPLATE_NAME
    ? t('common.basicTemplate')
    : name;
}
