/** Joins the parts that are present into one line, such as `Pump house 4 · Pass`. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
