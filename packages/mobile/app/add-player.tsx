export { AddPlayerScreen as default } from '../src/components/players/AddPlayerScreen';
