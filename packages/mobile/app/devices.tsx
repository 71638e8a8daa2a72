export { DevicesScreen as default } from '../src/components/devices/DevicesScreen';
