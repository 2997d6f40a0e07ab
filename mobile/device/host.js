import { Linking } from 'react-native';

/** The installed app belongs to no server, so Sign in asks for one. */
export const ownServer = null;

export const openSettings = () => Linking.openSettings();

export const cameraNeedsHttps = false;
