export { PlayerHistoryScreen as default } from '../../src/components/history/PlayerHistoryScreen';
