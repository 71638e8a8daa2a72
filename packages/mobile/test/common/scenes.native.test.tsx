import { expect, jest, test } from '@jest/globals';
import { Navigator, router, TabRouter } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { Text, TextInput } from 'react-native';
import { NavigatorBody, Scenes } from '../../src/components/shell/Scenes';
import { Stack } from '../../src/components/shell/Stack';

// An ES module, which Jest cannot require. These navigators do not use it.
jest.mock('standard-navigation', () => ({}));

const Tabs = () => (
    <Navigator router={TabRouter}>
        <Navigator.Screen name="index" />
        <Navigator.Screen name="history" />
        <NavigatorBody>
            <Scenes />
        </NavigatorBody>
    </Navigator>
);

const Root = () => (
    <Stack>
        <Stack.Screen name="(tabs)" />
    </Stack>
);

test("a phone's tab is drawn when first shown, kept out of reach while covered, and Back leads to the first", () => {
    renderRouter({
        _layout: Root,
        '(tabs)/_layout': Tabs,
        '(tabs)/index': () => <TextInput aria-label="Note" />,
        '(tabs)/history': () => <Text>Sessions</Text>,
    });
    const note = screen.getByLabelText('Note');
    expect(screen.queryByText('Sessions', { includeHiddenElements: true })).toBeNull();

    act(() => router.navigate('/history'));
    expect(screen.getByText('Sessions')).toBeTruthy();
    expect(screen.queryByLabelText('Note')).toBeNull();

    act(() => router.back());
    expect(screen.getByLabelText('Note')).toBe(note);
    expect(screen.queryByText('Sessions')).toBeNull();
});
