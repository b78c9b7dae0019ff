import Clipboard from "@react-native-clipboard/clipboard";

export const readClipboard = () => Clipboard.getString();

export const copyText = async (text) => Clipboard.setString(text);
