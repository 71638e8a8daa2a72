export { ResetScreen as default } from '../../src/components/auth/ResetScreen';
