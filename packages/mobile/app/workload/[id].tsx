export { WorkloadScreen as default } from '../../src/components/workload/WorkloadScreen';
