export { ChangePasswordScreen as default } from '../src/components/settings/ChangePasswordScreen';
