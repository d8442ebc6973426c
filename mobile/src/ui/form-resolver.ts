import { VALIDATION_OPTIONS } from '@dispatch/common/api/fields';
import { joiResolver } from '@hookform/resolvers/joi';
import type { Schema } from 'joi';
import type { FieldValues, Resolver } from 'react-hook-form';

/** Validates as the server does, but reports every invalid field instead of the first. */
export function createFormResolver<Values extends FieldValues>(schema: Schema): Resolver<Values> {
  return joiResolver(schema, { ...VALIDATION_OPTIONS, abortEarly: false });
}
