import { getContentItem, listContent, type ContentType } from '@evenhouse/core/contracts/content';
import { useApiList, type ApiList } from '../hooks/useApiList';
import { useApiQuery, type ApiQuery } from '../hooks/useApiQuery';

export function useContent(type?: ContentType): ApiList<typeof listContent> {
  return useApiList(listContent, { query: { type } });
}

export function useContentItem(id: string): ApiQuery<typeof getContentItem> {
  return useApiQuery(getContentItem, { params: { id } });
}
