import { Navigator } from 'expo-router';
import type { ReactNode } from 'react';
import { useHasBeen } from '../../hooks/useHasBeen';
import { Layer, type LayerProps, Layers } from './Layers';

/** Goes straight inside a `Navigator`, around its `Scenes`: the router's wrapper throws if it is ever drawn without the navigator. */
export function NavigatorBody({ children }: { children: ReactNode }) {
    const { NavigationContent } = Navigator.useContext();
    return <NavigationContent>{children}</NavigationContent>;
}

/** The screens of the navigator around it. Each is drawn when it is first shown, and then kept as it was while it is covered. */
export function Scenes() {
    const { state, descriptors } = Navigator.useContext();
    return (
        <Layers>
            {state.routes.map(({ key }, index) => (
                <Scene key={key} shown={index === state.index}>
                    {descriptors[key].render()}
                </Scene>
            ))}
        </Layers>
    );
}

function Scene(props: LayerProps) {
    return useHasBeen(props.shown) && <Layer {...props} />;
}
