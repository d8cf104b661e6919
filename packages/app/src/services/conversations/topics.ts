import type { Schemas } from "@neerbhoomi/api";
import type { IconName, Tone } from "@neerbhoomi/ui";

type CardKind = Schemas["AnswerCard"]["kind"];
export type Topic = Exclude<Schemas["Intent"], "greeting" | "out_of_scope" | "emergency">;

interface Appearance {
  icon: IconName;
  tone: Tone;
}

export const CARD_APPEARANCES: Record<CardKind, Appearance> = {
  water: { icon: "water", tone: "water" },
  health: { icon: "leaf", tone: "primary" },
  weather: { icon: "partly-sunny", tone: "water" },
  spray: { icon: "color-fill", tone: "primary" },
  pest: { icon: "bug", tone: "warning" },
  fertilizer: { icon: "flask", tone: "water" },
  weed: { icon: "cut", tone: "warning" },
  seed: { icon: "flower", tone: "primary" },
  harvest: { icon: "basket", tone: "warning" },
  price: { icon: "cash", tone: "primary" },
  scheme: { icon: "document-text", tone: "primary" },
  phone: { icon: "call", tone: "primary" },
  history: { icon: "chatbubbles", tone: "neutral" },
};

const TOPIC_APPEARANCES: Record<Topic, Appearance> = {
  irrigation: CARD_APPEARANCES.water,
  crop_health: CARD_APPEARANCES.health,
  weather: CARD_APPEARANCES.weather,
  spray_window: CARD_APPEARANCES.spray,
  pest_control: CARD_APPEARANCES.pest,
  symptom_diagnosis: { icon: "medkit", tone: "warning" },
  fertilizer_dose: CARD_APPEARANCES.fertilizer,
  weed_control: CARD_APPEARANCES.weed,
  sowing_date: { icon: "calendar", tone: "primary" },
  seed_variety: CARD_APPEARANCES.seed,
  harvest: CARD_APPEARANCES.harvest,
  market_price: CARD_APPEARANCES.price,
  government_scheme: CARD_APPEARANCES.scheme,
};

export const TOPICS = Object.keys(TOPIC_APPEARANCES) as Topic[];

export function getTopicAppearance(intent: Schemas["Intent"] | null): Appearance {
  const topic = TOPICS.find((candidate) => candidate === intent);
  return topic ? TOPIC_APPEARANCES[topic] : CARD_APPEARANCES.history;
}
