import { FAULTS, startFaultyQueue } from "@neerbhoomi/dev/testing/faultyQueue";
import { array, assert, asyncProperty, boolean, constantFrom } from "fast-check";
import { expect, test } from "vitest";

test("every request arrives in order, and is repeated only before its successor", async () => {
  const property = asyncProperty(
    array(boolean(), { maxLength: 30, size: "max" }),
    array(constantFrom(...FAULTS), { maxLength: 60, size: "max" }),
    async (flushFlags, faults) => {
      const receivedIds: number[] = [];
      const phone = startFaultyQueue(async (_route, { body }) => receivedIds.push(body.id), faults);

      for (const [id, shouldFlush] of flushFlags.entries()) {
        phone.getQueue().enqueue("POST /fields", { body: { id } });
        if (shouldFlush) await phone.getQueue().flush();
      }
      await phone.drain();

      expect(receivedIds.filter((id, index) => id !== receivedIds[index - 1])).toEqual([
        ...flushFlags.keys(),
      ]);
    },
  );

  await assert(property, { seed: 20270108, numRuns: 500 });
});
