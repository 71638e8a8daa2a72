export { LiveScreen as default } from '../../src/components/live/LiveScreen';
