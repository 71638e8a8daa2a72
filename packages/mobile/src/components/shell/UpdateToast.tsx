import { useEffect } from 'react';
import { updateOffer } from '../../services/webApp/updates';
import { useToast } from '../common';

/** Offers a new version of the web app. Left alone, it is taken at the next launch. */
export function UpdateToast() {
    const { show } = useToast();
    useEffect(
        () =>
            updateOffer.subscribe((onPress) => {
                if (onPress) show({ tone: 'info', message: 'A new version is ready.', action: { label: 'Update', onPress } });
            }),
        [show]
    );
    return null;
}
