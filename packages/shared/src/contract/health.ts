import { object } from 'yup';
import { choice } from './fields';

export const healthSchema = object({ status: choice(['ok'] as const) });
