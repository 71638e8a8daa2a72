/**
 * A proxy, a cache or a Wi-Fi login page can answer in the API's place, with any status. So a caller tags each request,
 * and believes a reply only if its receipt names that tag and that status.
 */
export const TAG_HEADER = 'cricket-request';
export const RECEIPT_HEADER = 'cricket-receipt';
export const TAG_PATTERN = /^[\w-]{1,64}$/;

export const receiptFor = (tag: string, status: number): string => `${tag} ${status}`;
