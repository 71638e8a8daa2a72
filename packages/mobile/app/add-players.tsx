export { AddPlayersScreen as default } from '../src/components/players/AddPlayersScreen';
