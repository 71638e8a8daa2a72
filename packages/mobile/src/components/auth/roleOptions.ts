export const ROLE_OPTIONS = [
    { value: 'player', label: 'Player' },
    { value: 'coach', label: 'Coach' },
] as const;
