import { type SharedLink, shareLink } from '../services/share';
import { useAppDispatch } from '../store/hooks';
import { toastShown } from '../store/toast';

/** Opens the share sheet, and says what happened where there is none. */
export function useShare(): (link: SharedLink) => Promise<void> {
  const dispatch = useAppDispatch();
  return async (link) => {
    try {
      if ((await shareLink(link)) === 'copied') dispatch(toastShown({ message: 'Link copied' }));
    } catch {
      dispatch(toastShown({ message: `Couldn’t share. The link is ${link.url}`, isError: true }));
    }
  };
}
