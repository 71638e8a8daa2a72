import { ObservableValue } from '../observable';

/** The way to take a new version, while one is saved and nothing is being recorded. Only the web app ever has one. */
export const updateOffer = new ObservableValue<(() => void) | null>(null);
