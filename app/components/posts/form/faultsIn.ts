import type {FieldValues, Path} from 'react-hook-form';
import {ApiError} from '../../../services/api/errors';

/** Where the form's name for a field isn't the server's. */
const FORM_NAMES: Record<string, string> = {
  lat: 'place',
  lng: 'place',
  address: 'place',
  photo_ids: 'photos',
};

/** What the server refused among a form's fields. */
export function faultsIn<Values extends FieldValues>(
  values: Values,
  error: unknown,
) {
  const isField = (name: string): name is Path<Values> => name in values;
  const fields = error instanceof ApiError ? error.fields : {};
  return Object.entries(fields).flatMap(([serverName, message]) => {
    const name = FORM_NAMES[serverName] ?? serverName;
    return isField(name) ? [{name, message}] : [];
  });
}
