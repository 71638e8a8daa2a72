export { NetSetupScreen as default } from '../../src/components/nets/NetSetupScreen';
