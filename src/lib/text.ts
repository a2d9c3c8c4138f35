/** Joins the non-empty `details` with middle dots, as in `15 May 2027 · 47 finds`. */
export function joinDetails(details: readonly (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
