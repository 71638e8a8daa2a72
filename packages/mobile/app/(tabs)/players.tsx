export { PlayersScreen as default } from '../../src/components/players/PlayersScreen';
