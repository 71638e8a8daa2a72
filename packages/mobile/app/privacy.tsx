export { PrivacyScreen as default } from '../src/components/settings/PrivacyScreen';
