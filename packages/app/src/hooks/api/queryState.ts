/** The part of a query's result that decides what is shown. */
export interface QueryState<Data> {
  data: Data | undefined;
  dataUpdatedAt: number;
  error: unknown;
  refetch: () => unknown;
}
