export { NetSummaryScreen as default } from '../../src/components/nets/NetSummaryScreen';
