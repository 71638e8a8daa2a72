export { SignInScreen as default } from '../../src/components/auth/SignInScreen';
