export { EditPlayerScreen as default } from '../../src/components/players/EditPlayerScreen';
