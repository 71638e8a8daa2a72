export { SignUpScreen as default } from '../../src/components/auth/SignUpScreen';
