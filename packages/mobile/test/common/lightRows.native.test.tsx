import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { DecorativeIcon } from '../../src/components/common/DecorativeIcon';
import { LightButton, LightText } from '../../src/components/common/Light';

test("a phone's row is a labelled button that says when it is the chosen one", async () => {
    const onPress = jest.fn();
    render(
        <LightButton label="Net 1" chosen pressedStyle={{ opacity: 0.5 }} onPress={onPress}>
            <LightText>64.4</LightText>
            <DecorativeIcon name="restore" size={24} color="grey" />
        </LightButton>
    );
    fireEvent.press(await screen.findByRole('button', { name: 'Net 1', selected: true }));
    expect(onPress).toHaveBeenCalledTimes(1);
});
