import { parseHex } from "@neerbhoomi/dev/standIns/bluetooth/devices";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { decodeBthome } from "./bthomeFrames";
import { decodeBatteryLevel, decodeEnvironmentalSensing } from "./environmentalSensingFrames";
import {
  decodeFlowerCareBattery,
  decodeHistoryCount,
  decodeHistoryEntry,
  decodeLiveValues,
  decodeUptime,
  encodeHistoryRequest,
  isFlowerCareAdvertisement,
} from "./flowerCareFrames";

const SEEDED_RUNS = { seed: 20270109, numRuns: 2000 };
const LIVE_FRAME = parseHex("ea 00 00 ab 00 00 00 15 b2 00 02 3c 00 fb 34 9b");
const EMPTY_FRAME = new Uint8Array();

describe("Flower Care", () => {
  test("decodes the documented live frame", () => {
    expect(decodeLiveValues(LIVE_FRAME)).toEqual({ moisturePct: 21, tempC: 23.4 });
  });

  test("decodes a temperature below zero", () => {
    expect(decodeLiveValues(Uint8Array.of(0xe7, 0xff, ...LIVE_FRAME.slice(2)))?.tempC).toBe(-2.5);
  });

  test("decodes the documented history entry", () => {
    const frame = parseHex("70 e7 20 00 eb 00 00 5a 00 00 00 15 b3 00 00 00");
    expect(decodeHistoryEntry(frame)).toEqual({
      uptimeSeconds: 2_156_400,
      moisturePct: 21,
      tempC: 23.5,
    });
  });

  test("decodes the battery level", () => {
    expect(decodeFlowerCareBattery(parseHex("63 28 33 2e 31 2e 39"))).toBe(99);
  });

  test("decodes the uptime", () => {
    expect(decodeUptime(parseHex("09 ef 20 00"))).toBe(2_158_345);
  });

  test("encodes a history index in little-endian order", () => {
    expect(encodeHistoryRequest(300)).toEqual(parseHex("a1 2c 01"));
  });

  test.each([
    ["read before the mode was set", Uint8Array.of(0xaa, 0xbb, 0xcc, 0xdd, ...LIVE_FRAME.slice(4))],
    ["of zeros", new Uint8Array(16)],
    ["of 0xff", new Uint8Array(16).fill(0xff)],
  ])("rejects a frame %s", (_description, frame) => {
    expect([decodeLiveValues(frame), decodeHistoryEntry(frame)]).toEqual([null, null]);
  });

  test("rejects every data frame of the wrong length", () => {
    const frames = fc
      .uint8Array({ maxLength: 32, size: "max" })
      .filter(({ length }) => length !== 16);
    fc.assert(
      fc.property(frames, (frame) => {
        expect([decodeLiveValues(frame), decodeHistoryEntry(frame)]).toEqual([null, null]);
      }),
      SEEDED_RUNS,
    );
  });

  test("does not take another Xiaomi product for a soil sensor", () => {
    expect(isFlowerCareAdvertisement(parseHex("30 58 5b 05 01"))).toBe(false);
  });
});

describe("BTHome", () => {
  test("decodes a b-parasite frame, whose air humidity precedes its moisture", () => {
    const frame = parseHex("40 01 61 02 ca 09 05 13 8a 14 0c 02 0c 2e 23 2f 28");
    expect(decodeBthome(frame)).toEqual({ moisturePct: 40, tempC: 25.06, batteryPct: 97 });
  });

  test.each([
    ["40 14 02 0c", { moisturePct: 30.74, tempC: null }],
    ["40 2f 23 45 11 01", { moisturePct: 35, tempC: 27.3 }],
    ["40 2f 23 57 ea", { tempC: -22 }],
    ["40 2f 23 58 ea", { tempC: -7.7 }],
  ])("decodes %s", (hex, expected) => {
    expect(decodeBthome(parseHex(hex))).toMatchObject(expected);
  });

  test("skips objects of variable length", () => {
    expect(decodeBthome(parseHex("40 2f 23 3b 01 02 03 53 02 68 69 57 14"))?.tempC).toBe(20);
  });

  test("uses the first of several probes", () => {
    expect(decodeBthome(parseHex("40 2f 14 2f 28"))?.moisturePct).toBe(20);
  });

  test("keeps the values that precede an unknown id", () => {
    expect(decodeBthome(parseHex("40 2f 14 ee 57 14"))).toMatchObject({
      moisturePct: 20,
      tempC: null,
    });
  });

  test.each([
    ["an air hygrometer", "40 02 ca 09 03 bf 13"],
    ["an encrypted frame", "41 2f 28"],
    ["another version", "20 2f 28"],
    ["a value that is cut off", "40 2f 28 45 11"],
    ["moisture above 100 %", "40 2f 65"],
    ["moisture after an unknown id", "40 ee 2f 28"],
  ])("rejects %s", (_description, hex) => {
    expect(decodeBthome(parseHex(hex))).toBeNull();
  });

  test("recovers every moisture that a frame can encode", () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 10_000 }), (hundredths) => {
        const frame = Uint8Array.of(0x40, 0x14, hundredths & 0xff, hundredths >> 8);
        expect(decodeBthome(frame)?.moisturePct).toBe(hundredths / 100);
      }),
      SEEDED_RUNS,
    );
  });
});

describe("Environmental Sensing", () => {
  test("decodes humidity as moisture, with a signed temperature", () => {
    const measurement = decodeEnvironmentalSensing(parseHex("a0 0f"), parseHex("0c fe"));
    expect(measurement).toEqual({ moisturePct: 40, tempC: -5 });
  });

  test("keeps the moisture when the temperature is unknown", () => {
    const measurement = decodeEnvironmentalSensing(parseHex("a0 0f"), parseHex("00 80"));
    expect(measurement).toEqual({ moisturePct: 40, tempC: null });
  });

  test("rejects an unknown humidity", () => {
    expect(decodeEnvironmentalSensing(parseHex("ff ff"), EMPTY_FRAME)).toBeNull();
  });

  test("rejects a battery level above 100 %", () => {
    expect(decodeBatteryLevel(parseHex("65"))).toBeNull();
  });
});

describe("arbitrary bytes", () => {
  // Purely random frames would rarely get past the checks of length and version.
  const frames = fc.oneof(
    fc.uint8Array({ maxLength: 4 }),
    fc.uint8Array({ minLength: 16, maxLength: 16 }),
    fc.uint8Array({ minLength: 16, maxLength: 16, max: 4 }),
    fc.uint8Array({ maxLength: 24, max: 0x68 }).map((bytes) => Uint8Array.of(0x40, 0x2f, ...bytes)),
  );

  test.each([
    ["decodeLiveValues", decodeLiveValues],
    ["decodeHistoryEntry", decodeHistoryEntry],
    ["decodeBthome", decodeBthome],
    [
      "decodeEnvironmentalSensing",
      (frame: Uint8Array) => decodeEnvironmentalSensing(frame.subarray(0, 2), frame.subarray(2)),
    ],
  ])("%s returns null or values that a sensor can report", (_name, decodeFrame) => {
    fc.assert(
      fc.property(frames, (frame) => {
        const { moisturePct, tempC } = decodeFrame(frame) ?? { moisturePct: 0, tempC: null };
        expect(moisturePct >= 0 && moisturePct <= 100).toBe(true);
        expect(tempC === null || (tempC >= -40 && tempC <= 85)).toBe(true);
      }),
      SEEDED_RUNS,
    );
  });

  test.each(
    Object.entries({
      decodeBatteryLevel,
      decodeFlowerCareBattery,
      decodeHistoryCount,
      decodeUptime,
      isFlowerCareAdvertisement,
    }),
  )("%s never throws", (_name, decodeFrame) => {
    fc.assert(
      fc.property(frames, (frame) => {
        expect(() => decodeFrame(frame)).not.toThrow();
      }),
      SEEDED_RUNS,
    );
  });
});
