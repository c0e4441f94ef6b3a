import { useDevice } from '../../shared/context/ServicesContext';
import { toast } from './toast';

/** Copies text, and says that `what` was copied. */
export function useCopy(what = 'Link'): (text: string) => void {
  const { copyText } = useDevice();
  return text => {
    copyText(text);
    toast.done(`${what} copied`);
  };
}

/** Opens an address in another app, and says so if none takes it. */
export function useOpenLink(): (url: string) => Promise<void> {
  const { links } = useDevice();
  return url => links.open(url).catch(toast.failed);
}
