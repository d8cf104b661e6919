import account from "./account.json";
import ar from "./ar.json";
import call from "./call.json";
import common from "./common.json";
import conversations from "./conversations.json";
import crops from "./crops.json";
import drawing from "./drawing.json";
import emergency from "./emergency.json";
import farm from "./farm.json";
import fields from "./fields.json";
import insights from "./insights.json";
import irrigation from "./irrigation.json";
import notifications from "./notifications.json";
import operations from "./operations.json";
import report from "./report.json";
import satellite from "./satellite.json";
import seasons from "./seasons.json";
import sensor from "./sensor.json";
import settings from "./settings.json";
import sync from "./sync.json";
import weather from "./weather.json";

export const hi = {
  account,
  ar,
  call,
  common,
  conversations,
  crops,
  drawing,
  emergency,
  farm,
  fields,
  insights,
  irrigation,
  notifications,
  operations,
  report,
  satellite,
  seasons,
  sensor,
  settings,
  sync,
  weather,
};
