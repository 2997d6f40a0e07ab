import { Share } from 'react-native';

/** How a link is passed on: a button's `label`, and `send(link)`. `doneLabel` follows where nothing else shows. */
export const sharing = { label: 'Share link', send: (link) => Share.share({ message: link }) };
