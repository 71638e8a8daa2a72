import { object } from 'yup';
import { about, choice } from './fields';

export const healthSchema = object({
    status: choice(['ok', 'disk_low'] as const).meta(about('With `disk_low`, samples are put off')),
});
