import {
  getContentItem,
  listContent,
  type ContentItem,
  type ContentType,
} from '@evenhouse/core/contracts/content';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiList, type ApiList } from '../hooks/useApiList';
import { useApiQuery } from '../hooks/useApiQuery';

export function useContent(type?: ContentType): ApiList<ContentItem> {
  return useApiList(listContent, { query: { type } });
}

export function useContentItem(id: string): UseQueryResult<ContentItem> {
  return useApiQuery(getContentItem, { params: { id } });
}
