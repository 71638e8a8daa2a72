export { PlayerBoardScreen as default } from '../../src/components/live/LiveScreen';
