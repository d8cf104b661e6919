import { parseNumber } from "../../i18n/parseNumber";
import type { Setup } from "./types";

const METRES_PER_FOOT = 0.3048;

export type CanalTurns = Required<
  Pick<Setup, "canalWeekdays" | "canalIntervalDays" | "canalTurnDate">
>;
export type SetupInput = Exclude<keyof Setup, keyof CanalTurns | "source">;

/** The range of each input in the unit that farmers type, and its factor to the API's unit. */
export const INPUT_RULES: Record<SetupInput, { min: number; max: number; factor: number }> = {
  drumLitres: { min: 1, max: 5000, factor: 1 },
  drumFillSeconds: { min: 1, max: 3600, factor: 1 },
  horsepower: { min: 0.5, max: 50, factor: 1 },
  liftM: { min: 0, max: 1300, factor: METRES_PER_FOOT },
  rowSpacingM: { min: 0.2, max: 45, factor: METRES_PER_FOOT },
  plantSpacingM: { min: 0.2, max: 45, factor: METRES_PER_FOOT },
  emittersPerPlant: { min: 0.1, max: 20, factor: 1 },
  emitterLitresPerHour: { min: 0.5, max: 100, factor: 1 },
  powerHoursPerDay: { min: 1, max: 24, factor: 1 },
};

export const INPUTS_BY_METHOD = {
  emitters: ["rowSpacingM", "plantSpacingM", "emittersPerPlant", "emitterLitresPerHour"],
  drum: ["drumLitres", "drumFillSeconds"],
  horsepower: ["horsepower", "liftM"],
} satisfies Record<string, SetupInput[]>;

type FlowMethod = keyof typeof INPUTS_BY_METHOD;

type SetupValues = Record<SetupInput, string> & {
  method: FlowMethod;
  canalTurns: CanalTurns;
};

export function listFlowMethods(isDrip: boolean): FlowMethod[] {
  return isDrip ? ["emitters", "horsepower"] : ["drum", "horsepower"];
}

export function createSetupValues(setup: Setup, isDrip: boolean): SetupValues {
  const texts = Object.entries(INPUT_RULES).map(([name, { factor }]) => {
    const value = setup[name as SetupInput];
    return [name, value == null ? "" : String(Number((value / factor).toFixed(2)))];
  });
  const usedMethod = listFlowMethods(isDrip).find((method) =>
    INPUTS_BY_METHOD[method].every((name) => setup[name] != null),
  );
  return {
    ...(Object.fromEntries(texts) as Record<SetupInput, string>),
    method: usedMethod ?? (isDrip ? "emitters" : "drum"),
    canalTurns: {
      canalWeekdays: setup.canalWeekdays ?? [],
      canalIntervalDays: setup.canalIntervalDays ?? null,
      canalTurnDate: setup.canalTurnDate ?? null,
    },
  };
}

/** A group of inputs counts once any of them is filled: a canal farmer may have no pump. */
function listUsedInputs(values: SetupValues): SetupInput[] {
  const groups: SetupInput[][] = [INPUTS_BY_METHOD[values.method], ["powerHoursPerDay"]];
  return groups.filter((names) => names.some((name) => values[name].trim())).flat();
}

export function listInvalidInputs(values: SetupValues): SetupInput[] {
  return listUsedInputs(values).filter((name) => {
    const value = parseNumber(values[name]);
    return value === null || value < INPUT_RULES[name].min || value > INPUT_RULES[name].max;
  });
}

/** `values` must have no invalid input. */
export function parseSetup(values: SetupValues): Setup {
  const numbers = listUsedInputs(values).map((name) => [
    name,
    Number(parseNumber(values[name])) * INPUT_RULES[name].factor,
  ]);
  return { ...Object.fromEntries(numbers), ...values.canalTurns };
}
