import type { TFunction } from 'i18next';
import { describeViolation, type Violation } from '../attributes/violations';
import { describeError } from '../errors';

export type TemplateProblem =
  | { code: 'unreadable' | 'foreign' | 'newerFormat' }
  | { code: 'tooLarge'; maxMegabytes: number }
  | { code: 'invalid'; violation: Violation }
  | { code: 'attributeInUse'; label: string };

export class TemplateError extends Error {
  constructor(readonly problem: TemplateProblem) {
    super(`template was rejected with problem ${JSON.stringify(problem)}`);
    this.name = 'TemplateError';
  }
}

function describeInvalidField(violation: Violation, t: TFunction): string {
  const cause = describeViolation(violation, t);
  if (violation.code === 'tooManyAttributes') return cause;
  const [, index, field] = /^attributes\[(\d+)\]\.(\w+)/.exec(violation.path) ?? [];
  return field
    ? t('templates.errors.invalidAttribute', { number: Number(index) + 1, field, cause })
    : t('templates.errors.invalidField', { field: violation.path, cause });
}

export function describeTemplateError(error: unknown, t: TFunction): string {
  if (!(error instanceof TemplateError)) return describeError(error, t);
  const { problem } = error;
  return problem.code === 'invalid'
    ? describeInvalidField(problem.violation, t)
    : t(`templates.errors.${problem.code}`, { replace: problem });
}
