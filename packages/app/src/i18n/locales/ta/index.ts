import account from "./account.json";
import common from "./common.json";
import crops from "./crops.json";
import fields from "./fields.json";

export const ta = {
  account,
  common,
  crops,
  fields,
};
