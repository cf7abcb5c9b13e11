import { openURL } from 'expo-linking';

export const openLink = (url: string): Promise<unknown> => openURL(url);
