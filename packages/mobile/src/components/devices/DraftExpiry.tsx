import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { draftChanged } from '../../state/sessionDraft/sessionDraftSlice';
import { useAppDispatch } from '../../state/store';

const SETTING_UP = ['/devices', '/which-sensor', '/session/setup'];

/** A coach's choice of player lasts only while they set the session up, so that nobody is recorded by a leftover one. */
export function DraftExpiry() {
    const dispatch = useAppDispatch();
    const settingUp = SETTING_UP.includes(usePathname());
    useEffect(() => {
        if (!settingUp) dispatch(draftChanged({ playerId: null }));
    }, [settingUp, dispatch]);
    return null;
}
