import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useConfirm } from '../common';

/** Asks before going back from a form with unsaved changes. */
export function useLeaveGuard(hasChanges: boolean): void {
    const navigation = useNavigation();
    const confirm = useConfirm();
    usePreventRemove(hasChanges, async ({ data }) => {
        const leave = await confirm({
            title: 'Leave without saving?',
            message: 'Your changes will be lost.',
            confirmLabel: 'Leave',
            cancelLabel: 'Keep editing',
            destructive: true,
        });
        if (leave) navigation.dispatch(data.action);
    });
}
