import { chunkAddressSchema } from '@cricket/shared/contract';
import type { Request } from 'express';
import { parse } from '../middleware/validation';

const pathSchema = chunkAddressSchema.pick(['id']);

export const pathId = (req: Request): string => parse(pathSchema, req.params).id;
