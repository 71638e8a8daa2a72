import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps } from 'react';
import type { IconProps } from './lightProps';

type Glyph = ComponentProps<typeof MaterialCommunityIcons>['name'];

/** Every icon sits beside words or in a labelled control, so screen readers pass over it. Paper's own is an unnamed image on the web. */
export function DecorativeIcon({ name, color, size }: IconProps) {
    return (
        <MaterialCommunityIcons
            aria-hidden
            selectable={false}
            name={name as Glyph}
            color={color}
            size={size}
            style={{ lineHeight: size }}
        />
    );
}
