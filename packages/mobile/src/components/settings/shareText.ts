import { Share } from 'react-native';

export const shareText: ((message: string) => Promise<unknown>) | null = (message) => Share.share({ message });
