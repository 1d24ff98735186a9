/**
 * Lists what can be shared while `currentEntry`, one of the project's `entries`, is
 * shown. A wider scope that adds no item is omitted.
 */
export function listReportScopes({project, entries, currentEntry}) {
  const {workType, item} = currentEntry;
  const scopes = [
    {
      kind: 'item',
      name: `${workType.name} ${item.name}`,
      entries: [currentEntry],
    },
    {
      kind: 'workType',
      name: workType.name,
      entries: entries.filter(entry => entry.workType === workType),
    },
    {kind: 'project', name: project.name, entries},
  ];
  return scopes.filter(
    (scope, index) =>
      index === 0 || scope.entries.length > scopes[index - 1].entries.length,
  );
}
