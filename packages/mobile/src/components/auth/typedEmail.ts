import { createContext, use } from 'react';

/** The email last typed, which follows the user between Sign up, Sign in and Reset password. A route parameter would put it in the URL. */
export const TypedEmailContext = createContext<[email: string, setEmail: (email: string) => void]>(['', () => undefined]);

export const useTypedEmail = (): string => use(TypedEmailContext)[0];
