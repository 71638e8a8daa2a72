export { WhichSensorScreen as default } from '../src/components/devices/WhichSensorScreen';
