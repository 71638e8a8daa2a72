import type { Role } from '@cricket/shared/contract';

export interface Tab {
    name: string;
    title: string;
    icon: string;
    onlyFor?: Role;
}

export type TabBarShape = 'bar' | 'rail';

export const TABS: readonly Tab[] = [
    { name: 'index', title: 'Home', icon: 'home' },
    { name: 'players', title: 'Players', icon: 'account-group', onlyFor: 'coach' },
    { name: 'history', title: 'History', icon: 'history' },
    { name: 'insights', title: 'Insights', icon: 'lightbulb-on-outline', onlyFor: 'player' },
    { name: 'settings', title: 'Settings', icon: 'cog' },
];

export const HEADER_HEIGHT = 64;

// The bars have a fixed height, and four labels share one row.
export const MAX_TEXT_SCALE = 1.3;
