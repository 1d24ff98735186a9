import {buildQueryWith} from './buildQueryWith.js';

/** The view of the `pagination` partial. */
export function buildPageLinks(pageNumber, pageCount, getPageUrl) {
  return {
    pageNumber,
    pageCount,
    hasSeveralPages: pageCount > 1,
    previousUrl: pageNumber > 1 && getPageUrl(pageNumber - 1),
    nextUrl: pageNumber < pageCount && getPageUrl(pageNumber + 1),
  };
}

/** Resolves the query's `page` to a query range and links. A page out of range is the nearest one. */
export function buildPagination(request, totalCount, pageSize) {
  const pageCount = Math.max(Math.ceil(totalCount / pageSize), 1);
  const requestedNumber = Number.parseInt(request.query.page, 10) || 1;
  const pageNumber = Math.min(Math.max(requestedNumber, 1), pageCount);
  return {
    limit: pageSize,
    offset: (pageNumber - 1) * pageSize,
    ...buildPageLinks(pageNumber, pageCount, page =>
      buildQueryWith(request, {page}),
    ),
  };
}
