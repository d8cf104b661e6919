import account from "./account.json";
import common from "./common.json";
import fields from "./fields.json";

export const hi = {
  account,
  common,
  fields,
};
