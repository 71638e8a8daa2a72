import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useObserved } from '../../hooks/useObserved';
import { account } from '../../services/account/instance';
import { serverName } from '../../services/api/serverAddress';
import { canChooseServer } from '../../services/api/serverSettings';
import { Refusal } from '../../services/failure';
import { ActionButton, Field, FormModal, useSubmit } from '../common';
import { ChosenRow } from './ChosenRow';
import { SubmitButton } from './SubmitButton';

export function ServerForm({ onChosen }: { onChosen?: () => void }) {
    const form = useForm({ defaultValues: { address: serverName(account.server.get() ?? '') } });
    const submission = useSubmit(form, ({ address }) =>
        account.chooseServer(address).then(onChosen, (error: unknown) => {
            if (!(error instanceof Refusal)) throw error;
            form.setError('address', { message: error.message }, { shouldFocus: true });
        })
    );
    return (
        <View style={styles.form}>
            <Field
                control={form.control}
                name="address"
                label="Server address"
                hint="Type or paste the address of your club’s server. Your coach has it."
                placeholder="cricket.example.org"
                inputMode="url"
                textContentType="URL"
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="go"
                onSubmitEditing={submission.submit}
            />
            <SubmitButton submission={submission}>Use this server</SubmitButton>
        </View>
    );
}

/** Says where the email and password will go. The web app has no choice, so it shows nothing there. */
export function ServerChoice() {
    const server = useObserved(account.server);
    const [changing, setChanging] = useState(false);
    const close = () => setChanging(false);
    if (!canChooseServer) return null;
    return (
        <>
            <ChosenRow
                icon="server-outline"
                label="Server"
                value={server ? serverName(server) : 'None yet'}
                onChange={() => setChanging(true)}
            />
            <FormModal visible={changing} title="Your club’s server" onDismiss={close}>
                <ServerForm onChosen={close} />
                <ActionButton kind="text" onPress={close}>
                    Cancel
                </ActionButton>
            </FormModal>
        </>
    );
}

const styles = StyleSheet.create({ form: { gap: 8 } });
