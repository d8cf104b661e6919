import { createMemoryStore } from "@neerbhoomi/dev/testing/memoryStore";
import { expect, test } from "vitest";
import { createQueryClient, persistQueryCache, restoreQueryCache } from "./queryCache";

const FIELDS_KEY = ["GET /fields", {}];

function createPlanKey(fieldId: string) {
  return ["GET /fields/{fieldId}/irrigation", { path: { fieldId } }];
}

test("the replies of a field that has left the list are not stored", () => {
  const storage = createMemoryStore();
  const queryClient = createQueryClient();
  const stopPersisting = persistQueryCache(queryClient, storage);
  queryClient.setQueryData(createPlanKey("kept"), {});
  queryClient.setQueryData(createPlanKey("deleted"), {});

  queryClient.setQueryData(FIELDS_KEY, { items: [{ id: "kept" }] });
  stopPersisting();

  restoreQueryCache(queryClient, storage);
  const queries = queryClient.getQueryCache().getAll();
  expect(queries.map(({ queryKey }) => queryKey)).toEqual([createPlanKey("kept"), FIELDS_KEY]);
});
