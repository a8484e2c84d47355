/** Joins the non-empty `details`: "Engine 1 · Floor 1 · Fire attack". */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
