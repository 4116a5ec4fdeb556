import Clipboard from '@react-native-clipboard/clipboard';

export const copyText = async (text) => Clipboard.setString(text);

/** On a phone, the share sheet has Copy. */
export const copyImage = null;
