/** A patch holds only what the user changed, so it cannot overwrite another admin's other edits. */
export function pickChangedFields<Values extends object>(
  previous: NoInfer<Values>,
  values: Values,
): Partial<Values> {
  const fields: Partial<Values> = {};
  for (const name in values) {
    if (JSON.stringify(values[name]) !== JSON.stringify(previous[name]))
      fields[name] = values[name];
  }
  return fields;
}
