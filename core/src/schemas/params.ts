import type { InferType } from 'yup';
import { record, requiredUuid } from '../validation/fields.ts';

/** The parameters of a path such as /bots/:id. */
export const idParamsSchema = record({ id: requiredUuid() });

export type IdParams = InferType<typeof idParamsSchema>;
