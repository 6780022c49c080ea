import { Platform, Share } from 'react-native';

import { useShowToast } from '../components/Toast';

/** Returns a function that opens the system share sheet with a text and a link. */
export function useShare(): (text: string, url: string) => void {
  const showToast = useShowToast();
  return (text, url) => {
    // Android ignores `url`.
    const content = Platform.OS === 'ios' ? { message: text, url } : { message: `${text}\n${url}` };
    Share.share(content).catch(() => showToast({ message: "Sharing isn't available right now." }));
  };
}
