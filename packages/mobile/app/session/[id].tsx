export { SummaryScreen as default } from '../../src/components/summary/SummaryScreen';
