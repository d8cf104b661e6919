import type { Schemas } from "@neerbhoomi/api";
import type { IconName, Tone } from "@neerbhoomi/ui";

export type EmergencyKind = Schemas["EmergencyKind"];

export const HELPLINES = {
  ambulance: { phone: "108", fallbackPhone: "112" },
  counselling: { phone: "14416", fallbackPhone: "108" },
  vet: { phone: "1962", fallbackPhone: null },
} as const;

export type Helpline = keyof typeof HELPLINES;

export const STEP_ICONS = {
  noVomiting: "close-circle",
  layOnSide: "bed",
  takeContainer: "flask",
  freshAir: "walk",
  washSkin: "water",
  rinseEye: "water",
  noDrops: "close-circle",
  keepLimbStill: "bed",
  removeRings: "hand-left",
  noTying: "close-circle",
  carryToHospital: "medkit",
  switchOffPower: "power",
  checkPower: "power",
  avoidFallenLine: "warning",
  pressChest: "heart",
  moveIndoors: "home",
  layInShade: "bed",
  wetBody: "water",
  drinkIfAwake: "cafe",
  switchOffMachine: "power",
  pressWound: "bandage",
  noMoving: "close-circle",
  smotherFlames: "flame",
  coolBurn: "water",
  coverBurn: "bandage",
  noDrink: "close-circle",
  stayOutOfWell: "warning",
  stayTogether: "people",
  lockPesticides: "lock-closed",
  moveAnimal: "home",
  noAnimalMedicine: "close-circle",
} as const satisfies Record<string, IconName>;

interface FirstAid {
  icon: IconName;
  helpline: Helpline;
  steps: (keyof typeof STEP_ICONS)[];
}

/** Bundled so that it needs no network. docs/safety.md lists the guidance behind each entry. */
export const FIRST_AID: Record<EmergencyKind, FirstAid> = {
  swallowed_poison: {
    icon: "flask",
    helpline: "ambulance",
    steps: ["noVomiting", "washSkin", "layOnSide", "takeContainer"],
  },
  poison_exposure: {
    icon: "color-fill",
    helpline: "ambulance",
    steps: ["freshAir", "washSkin", "layOnSide", "noVomiting", "takeContainer"],
  },
  poison_in_eye: {
    icon: "eye",
    helpline: "ambulance",
    steps: ["rinseEye", "noDrops", "takeContainer"],
  },
  bite: {
    icon: "footsteps",
    helpline: "ambulance",
    steps: ["keepLimbStill", "removeRings", "noTying", "carryToHospital"],
  },
  electric_shock: {
    icon: "flash",
    helpline: "ambulance",
    steps: ["switchOffPower", "avoidFallenLine", "pressChest"],
  },
  self_harm: { icon: "heart", helpline: "counselling", steps: ["stayTogether", "lockPesticides"] },
  collapse: {
    icon: "pulse",
    helpline: "ambulance",
    steps: ["checkPower", "layOnSide", "pressChest", "noDrink", "stayOutOfWell"],
  },
  injury: {
    icon: "bandage",
    helpline: "ambulance",
    steps: ["switchOffMachine", "pressWound", "noMoving"],
  },
  heat_stroke: {
    icon: "sunny",
    helpline: "ambulance",
    steps: ["layInShade", "wetBody", "drinkIfAwake"],
  },
  lightning: { icon: "thunderstorm", helpline: "ambulance", steps: ["moveIndoors", "pressChest"] },
  burn: { icon: "flame", helpline: "ambulance", steps: ["smotherFlames", "coolBurn", "coverBurn"] },
  animal: { icon: "paw", helpline: "vet", steps: ["moveAnimal", "noAnimalMedicine"] },
};

export const EMERGENCY_KINDS = Object.keys(FIRST_AID) as EmergencyKind[];

export function findEmergencyKind(cards: readonly Schemas["AnswerCard"][]): EmergencyKind | null {
  return cards.find((card) => card.emergencyKind)?.emergencyKind ?? null;
}

export function getEmergencyTone(kind: EmergencyKind): Tone {
  return kind === "self_harm" ? "primary" : "danger";
}
