export { EditProfileScreen as default } from '../src/components/profile/EditProfileScreen';
