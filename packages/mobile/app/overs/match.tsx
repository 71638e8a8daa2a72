export { OversScreen as default } from '../../src/components/overs/OversScreen';
