import { toFailure } from '@/services/failure';
import { failureText } from './errors';

/** Words whatever was thrown. */
export const errorText = (error: unknown) => failureText(toFailure(error).code);
