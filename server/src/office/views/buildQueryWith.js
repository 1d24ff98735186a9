/** Returns a link to the requested page with `changes` applied to its query. */
export function buildQueryWith(request, changes) {
  return `?${new URLSearchParams({...request.query, ...changes})}`;
}
