export { ProfileSetupScreen as default } from '../src/components/profile/ProfileSetupScreen';
