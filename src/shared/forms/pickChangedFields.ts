import {pickBy} from 'es-toolkit';

/** An edit sends only these fields, so that it keeps what another phone changed meanwhile. */
export const pickChangedFields = <Fields extends Record<string, unknown>>(
  fields: Fields,
  initialFields: NoInfer<Fields>,
): Partial<Fields> =>
  pickBy(fields, (value, name) => value !== initialFields[name]);
