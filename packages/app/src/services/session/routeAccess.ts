import type { User } from "./credentials";

/** The routes of apps/mobile/app that each kind of visitor can open. The first is their start. */
export const ROUTES_BY_ACCESS_LEVEL = {
  anonymous: ["sign-in", "code"],
  newUser: ["profile-setup"],
  user: [
    "(tabs)",
    "call",
    "changes",
    "conversation/[conversationId]",
    "emergency",
    "field/new",
    "field/[fieldId]/index",
    "field/[fieldId]/ar",
    "field/[fieldId]/edit",
    "field/[fieldId]/pump",
    "field/[fieldId]/season",
    "field/[fieldId]/sensor",
    "settings/about",
    "settings/delete-account",
    "settings/help",
    "settings/phones",
    "settings/privacy",
  ],
};

export function getAccessLevel(user: User | null): keyof typeof ROUTES_BY_ACCESS_LEVEL {
  if (!user) return "anonymous";
  return user.name ? "user" : "newUser";
}
