import Clipboard from "@react-native-clipboard/clipboard";
import { showToast } from "./Toast";

export function copyText(text: string, toastMessage: string): void {
  Clipboard.setString(text);
  showToast(toastMessage);
}
