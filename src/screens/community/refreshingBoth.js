// A list whose pull to refresh also refreshes the query shown above it.
export const refreshingBoth = (list, above) => ({
  ...list,
  reloadFirstPage() {
    above.refetch();
    return list.reloadFirstPage();
  },
});
