import common from "./common.json";

export const ta = {
  common,
};
