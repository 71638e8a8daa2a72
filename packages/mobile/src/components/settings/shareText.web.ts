const ignoreCancel = (error: Error) => (error.name === 'AbortError' ? undefined : Promise.reject(error));

/** Null in a browser with no share sheet. */
export const shareText = 'share' in navigator ? (text: string) => navigator.share({ text }).catch(ignoreCancel) : null;
