/** Returns select options for enum `values`, labelled by `<keyPrefix>.<value>`. */
export function createOptions(t, keyPrefix, values) {
  return values.map(value => ({value, label: t(`${keyPrefix}.${value}`)}));
}
