export { SessionSetupScreen as default } from '../../src/components/devices/SessionSetupScreen';
