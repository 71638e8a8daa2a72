import { RECEIPT_HEADER, receiptFor, TAG_HEADER, TAG_PATTERN } from '@cricket/shared/contract';
import type { RequestHandler } from 'express';
import onHeaders from 'on-headers';

export const receipt: RequestHandler = (req, res, next) => {
    const tag = req.get(TAG_HEADER);
    if (tag && TAG_PATTERN.test(tag)) onHeaders(res, () => res.setHeader(RECEIPT_HEADER, receiptFor(tag, res.statusCode)));
    next();
};
