export { ChangeEmailScreen as default } from '../src/components/settings/ChangeEmailScreen';
