import type { ContentItem } from '@evenhouse/core/contracts/content';
import { useAppNavigation } from '../../navigation';
import { openLink } from '../../services/openLink';

/** An item that is only a link opens in the browser; any other has a detail view. */
export function useOpenContent(): (item: ContentItem) => void {
  const navigation = useAppNavigation();
  return ({ id, url, body, howToClaim, eventDate }) => {
    if (url && !body && !howToClaim && !eventDate) openLink(url);
    else navigation.navigate('ContentDetail', { itemId: id });
  };
}
