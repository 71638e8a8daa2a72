import { Screen, Section, Text } from '../common';

const TOPICS = {
    'What is collected':
        "Your email, your profile (with your month of birth, if you give it), and your sessions: the sensors' motion readings, the shots and deliveries found in them, and any notes. They are kept on your phone and on the server that runs this app. Your location is not collected.",
    'Who sees it':
        'You, whoever runs the server, and any coach to whom you give your invite code. A coach never sees your email or month of birth, only your age group, and loses access when you revoke the link in Settings. Insights are worked out on the same server.',
    'Players without accounts':
        'A coach can add a player, such as a junior, once the player or a parent has agreed. Their name, profile (with the month of birth, if given), sessions and notes are kept like anyone’s, and only that coach and whoever runs the server can see them. Ask the coach to delete the record, or for a hand-over code: the account that you create with it owns the record, and can revoke the coach. Deleting the coach’s account deletes these players too.',
    'Crash reports':
        'When the app fails, it may send a report to Firebase Crashlytics with your account id, the kind of phone and where in the app it failed. Reports hold no name, email or sensor readings.',
    'How to delete it':
        'Delete a session from its summary, or everything with Delete account in Settings. You are signed out at once and your data is then removed from the server. Your other phones clear their copies when they next connect while signed in. On a phone that is signed out, Sign in offers to remove what is left.',
};

export function PrivacyScreen() {
    return (
        <Screen narrow title="Privacy">
            {Object.entries(TOPICS).map(([title, text]) => (
                <Section key={title} title={title}>
                    <Text variant="bodyMedium">{text}</Text>
                </Section>
            ))}
        </Screen>
    );
}
