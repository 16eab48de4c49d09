/** One id per case, so that scheduling again replaces the previous reminder. */
export function getReminderId(caseId: string): string {
  return `case-${caseId}`;
}
