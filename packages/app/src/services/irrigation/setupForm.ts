import { parseNumber } from "../../i18n/parseNumber";
import type { WaterSource } from "../farm/farmPlan";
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
  /** The tabs, in the order in which the server prefers their flows. */
  methods: FlowMethod[];
  canalTurns: CanalTurns;
  sourceId: string;
  sourceName: string;
  /** "HH:MM:SS", or empty. */
  powerStartTime: string;
  fieldIds: string[];
};

const EMPTY_PUMP: WaterSource["pump"] = {
  drumLitres: null,
  drumFillSeconds: null,
  horsepower: null,
  liftM: null,
  powerHoursPerDay: null,
};

function listFlowMethods(setup: Setup, isDrip: boolean): FlowMethod[] {
  if (!isDrip) return ["drum", "horsepower"];
  return setup.drumLitres ? ["emitters", "drum", "horsepower"] : ["emitters", "horsepower"];
}

/** `newSourceId` is used where `setup` has no source. */
export function createSetupValues(setup: Setup, isDrip: boolean, newSourceId: string): SetupValues {
  const texts = Object.entries(INPUT_RULES).map(([name, { factor }]) => {
    const value = setup[name as SetupInput];
    return [name, value == null ? "" : String(Number((value / factor).toFixed(2)))];
  });
  const methods = listFlowMethods(setup, isDrip);
  const usedMethod = methods.find((method) =>
    INPUTS_BY_METHOD[method].every((name) => setup[name] != null),
  );
  return {
    ...(Object.fromEntries(texts) as Record<SetupInput, string>),
    method: usedMethod ?? (isDrip ? "emitters" : "drum"),
    methods,
    canalTurns: {
      canalWeekdays: setup.canalWeekdays ?? [],
      canalIntervalDays: setup.canalIntervalDays ?? null,
      canalTurnDate: setup.canalTurnDate ?? null,
    },
    sourceId: setup.source?.id ?? newSourceId,
    sourceName: setup.source?.name ?? "",
    powerStartTime: setup.source?.powerStartTime ?? "",
    fieldIds: setup.source?.fieldIds ?? [],
  };
}

/** Returns `setup` with the pump of `source`, or with none. */
export function replaceSource(setup: Setup, source: WaterSource | undefined): Setup {
  return { ...setup, ...(source?.pump ?? EMPTY_PUMP), source: source?.details };
}

function hasText(values: SetupValues, names: readonly SetupInput[]): boolean {
  return names.some((name) => values[name].trim());
}

function isInputValid(values: SetupValues, name: SetupInput): boolean {
  const value = parseNumber(values[name]);
  return value !== null && value >= INPUT_RULES[name].min && value <= INPUT_RULES[name].max;
}

/** Looking at an empty tab does not give up the flow that another tab has. */
export function selectFlowMethod(values: SetupValues): FlowMethod {
  const candidates = [values.method, ...values.methods];
  return candidates.find((method) => hasText(values, INPUTS_BY_METHOD[method])) ?? values.method;
}

/** A group of inputs counts once any of them is filled: a canal farmer may have no pump. */
function listUsedInputs(values: SetupValues): SetupInput[] {
  const method = selectFlowMethod(values);
  const groups: SetupInput[][] = [INPUTS_BY_METHOD[method], ["powerHoursPerDay"]];
  // These cannot override the chosen flow, and other fields on the pump may depend on them.
  const keptGroups = values.methods
    .slice(values.methods.indexOf(method) + 1)
    .map((laterMethod) => INPUTS_BY_METHOD[laterMethod])
    .filter((names) => names.every((name) => isInputValid(values, name)));
  return [...groups.filter((names) => hasText(values, names)), ...keptGroups].flat();
}

export function listInvalidInputs(values: SetupValues): SetupInput[] {
  return listUsedInputs(values).filter((name) => !isInputValid(values, name));
}

/** `values` must have no invalid input. */
export function parseSetup(values: SetupValues, fieldId: string): Setup {
  const names = listUsedInputs(values);
  const numbers = names.map((name) => [
    name,
    Number(parseNumber(values[name])) * INPUT_RULES[name].factor,
  ]);
  const source = {
    id: values.sourceId,
    name: values.sourceName.trim() || null,
    powerStartTime: values.powerStartTime || null,
    fieldIds: [...new Set([fieldId, ...values.fieldIds])].sort(),
  };
  const hasSource =
    names.some((name) => name in EMPTY_PUMP) ||
    source.fieldIds.length > 1 ||
    (source.name ?? source.powerStartTime) !== null;
  return {
    ...Object.fromEntries(numbers),
    ...values.canalTurns,
    source: hasSource ? source : null,
  };
}
