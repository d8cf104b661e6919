# How conversations/ is labelled. A line is `LANGUAGE KIND [LABEL...] | text`, and a blank line ends a
# conversation. A line that starts with `+ ` is a second request in the turn of the line above.
#
#   hl log.watering | [parson](d:-2) [nahar wale khet](f) me [dhai ghante](t:150) motor chali
#   hl log.correct | arre [dhai](-t) nahi [saadhe teen](t:210)
#   + water.when | to agla paani kab padega
#
# A label is @subject, +flag, ~symptom or =cause. It describes the line itself, and never repeats
# what only an earlier line said. Symptoms and causes are codes of the knowledge base.
#
# A line of wordings/ has the same head, and then many ways to say it, separated by ` ; `. In those,
# `{TYPE}` stands for any span of that type, and `(a|b)` for either. Its `background`, `filler` and
# `connective` lines hold words that can surround any request.
languages:
  en: English
  hi: Hindi in Devanagari
  hl: Hindi in Latin letters
  ta: Tamil in its script
  tl: Tamil in Latin letters

# A span is `[words](TYPE)` or `[words](TYPE:value)`, and covers whole words with their endings.
# Only what the request is about is marked. A previous crop, a colour that is also a crop's name,
# or "I watered last week" before a question on pests, is not. `-TYPE` marks what is denied or
# replaced, and `!x` a product that was already used without success.
spans:
  c: A crop, or any good whose price is asked. The value is its usual English name.
  p: The name of a pest, disease, deficiency or disorder, or of a group (fungus, virus, sucking pest, caterpillar, borer, mite, beetle, fly, deficiency). Not a bare "insect", "pest" or "disease". The value is its usual English name.
  w: The name of a weed or a kind of weed. The value is grasses, broadleaf or sedges.
  x: A named pesticide, brand, fertilizer, nutrient, manure or home-made input. Not a bare "medicine" or "fertilizer". The value is its English name or active ingredient.
  v: The name of a variety.
  f: The farmer's own name for a field, with its word for "field". In "the potato field", only the crop is marked.
  l: A town, market, district or state.
  d: A day or period. Today is Saturday 9 January 2027. The value is its offset in days, or first..last.
  t: A running time or a range of clock times. The value is in minutes.
  q: An amount or area. The value is a number and its English unit, such as `12 mm`, `2 bag`, `15 litre` or `6 kanal`.
  a: The crop's age. The value is in days.

kinds:
  "yes": Agrees or confirms, also "write it down" after a record is read back, and "yes, it looks like that".
  "no": Declines or denies, and gives no new value.
  unsure: Does not know, or has not looked.
  why: Asks for the reason of the last answer, or doubts it.
  more: Asks to hear more.
  repeat: Asks to hear the last answer again, or more slowly.
  recall: Asks what the assistant said on an earlier day or call.
  hello: Greets, or asks who is speaking or what it can do.
  thanks: Thanks, says goodbye, or only acknowledges ("okay, I see", "wait a moment").
  language: Asks for another language. Needs +english, +hindi, +tamil or +other_language.
  select_field: Asks to switch to or open a field, and nothing else.
  same: The last question again with another crop, field, place, day, area, unit or condition, or a detail added to it. It names no question of its own ("and the mustard?", "for 5 bigha", "it is five months old").

  log.watering: Tells of a watering that was done, with or without "note it".
  log.rain: Tells of rain that fell. Without an amount, +light, +good or +heavy if said.
  log.no_rain: Tells that the rain did not come.
  log.soil: Tells how the soil felt. +dry, +drying, +moist or +wet is what the roots have, whatever the surface is like.
  log.fertilizer: Tells of fertilizer that was applied.
  log.spray: Tells of a spray that was done.
  log.weeding: Tells of weeding, hoeing or earthing up that was done.
  log.scouting: Tells of a walk to check the field.
  log.not_done: Tells that a watering or job was not done, and asks nothing.
  log.correct: Changes the day, amount, field or product of a record. +add if the amount is to be added.
  log.undo: Cancels or deletes a record, or says not to write it.

  water.when: Whether to water today or on some day, whether it can wait, when it is next due, whether rain or the last watering was enough.
  water.amount: How much water, or how long to run the pump, for a field.
  water.order: Which field first, which fields need water, or how to share a pump.
  water.where: Which part of the field is dry.
  water.moisture: How much moisture is left, or what the sensor reads.
  water.use: How much water the crop uses a day.
  water.last: When or how long the field was last watered, or what is recorded.
  water.total: How many waterings, hours or litres so far.
  water.stop: When to stop watering before harvest, or how many waterings remain.
  water.schedule: At which stages or how often a crop is watered in general.
  water.first: When a crop gets its first watering.
  water.per_plant: Litres or drip hours for a plant or tree.

  field.status: How the crop is doing, or what the satellite shows.
  field.zone: Whether or where a part is weak, or why.
  field.change: Whether the crop is better or greener than before.
  field.ndvi: The field's NDVI or greenness figure.
  field.image: How old the last picture is, or why it is old.
  field.next_image: When the next picture comes.
  field.clouds: How the advice works, or what to do, when cloud or fog hides the field.
  field.age: The crop's age, stage or sowing date, or when a stage comes.
  field.list: Which fields, crops or areas are saved, or which is selected.
  field.jobs: What work is due today, this week or next.
  field.history: Which fertilizer, spray or job was recorded, or when.

  weather.forecast: The weather in general, sun or cloud.
  weather.rain: Whether, when or how much it will rain.
  weather.temperature: Heat or cold.
  weather.frost: Whether frost is coming.
  weather.wind: Wind or humidity.
  weather.storm: Storm, hail, lightning or cyclone.
  weather.fog: Fog, mist or dew.
  weather.past_rain: How much or when it has rained.
  spray.window: Whether the weather of a day suits spraying, or which day does.
  spray.time_of_day: Morning or evening, dew or sun, for a spray in general.
  spray.rainfast: Whether rain washes a spray off.

  pest.control: What to do or which medicine to use against a named, vague or earlier problem, without a description of signs.
  pest.diagnose: Describes signs on the crop, with or without a question. Needs one to three ~symptoms that are present, the most telling first, and =cause if an agronomist would name one from these signs.
  pest.prevent: How to keep a problem from coming, or coming back.
  pest.signs: How to recognize a named problem.
  pest.cause: Why a problem comes, or whether it spreads or does much harm.
  pest.risk: Which pests or diseases to watch for now.
  weed.control: How to control weeds, or which weedkiller to use.
  fertilizer.dose: Which fertilizer or how much, with no product named.

  # About a named or earlier pesticide, fertilizer or other input.
  product.dose: How much of it, for a tank, a litre, an area or a plant.
  product.water: In how much water, or how many tanks.
  product.time: At which age, stage or date to apply it.
  product.order: Before or after watering or rain, on wet or dry soil.
  product.interval: After how many days to repeat it, or how many times.
  product.waiting: How long after it one can harvest, eat or sell.
  product.mix: Whether it can be mixed with another.
  product.other: Something else instead, because it is unavailable, costly or did not work.
  product.suitable: Whether it can be used on this crop or problem, or now, or whether it works.
  product.about: What it is, or what it is good for.
  product.method: How to apply it.
  product.prepare: How to make it.
  product.safety: Precautions, or harm to people, animals or bees.
  product.cost: Its price, or that of seed or equipment.
  product.where: Where to get it.

  sow.time: When to sow or plant, or whether it is too late.
  sow.choice: Which crop to sow.
  sow.variety: Which variety.
  sow.variety_traits: About a named variety.
  sow.seed_rate: How much seed, or how many plants.
  sow.seed_treatment: Treating or inoculating seed, setts or seedlings.
  sow.seed_source: Where to get seed or saplings.
  sow.spacing: Spacing.
  sow.depth: Sowing depth.
  sow.nursery: Raising a nursery, or the seedlings' age for transplanting.
  sow.land: Suitable soil, or preparing the land.
  sow.intercrop: What to grow between the rows.
  sow.guide: How to grow or sow a crop, or a bare request for information on it.
  grow.general: Better growth or yield, or a growth spray or tonic.
  grow.tillering: More tillers or branches.
  grow.flowering: More flowers or fruit set.
  grow.size: Bigger or better fruit, bulbs, tubers or grain.
  grow.pruning: Pruning, pinching or staking.
  grow.excess: Too much leafy growth.
  harvest.time: When the crop is ready, how long it takes, or how to tell.
  harvest.yield: What yield to expect.
  harvest.storage: Storing the produce.
  harvest.processing: Drying, curing, boiling or ripening the produce.

  price.market: A market price, how recent it is, or how it has moved.
  price.support: The support or government price.
  price.best: Which market pays most.
  price.outlook: Whether to sell or wait, or a future price.

  # About the @subject that the line names, or else the earlier one.
  topic.about: What it is, what it gives, or how to do it. The usual kind for a subject.
  topic.eligibility: Who qualifies.
  topic.apply: How or where to apply or register.
  topic.documents: Which papers are needed.
  topic.contact: Whom to call, or where to go.
  topic.status: The state of an application or payment.
  topic.deadline: By when.
  topic.cost: What the farmer pays.

  other.livestock: The care or illness of animals, poultry or fish.
  other.farming: A farming question that no kind or subject covers.
  other.off_topic: Not about farming.
  other.unclear: Cut off, garbled, said to someone else, or too vague to answer.

flags:
  all_fields: About every field, or the whole farm.
  organic: Wants no chemical.
  bees: Worries about bees.
  spray: A nutrient or tonic is to be sprayed on the leaves.
  soil: A pesticide is to go on the soil, with sand or water or as granules.
  drip: Through drip.
  basal: Fertilizer at sowing.
  top_dressing: Fertilizer on the standing crop.
  season_total: For the whole season or year.
  per_plant: For one plant or tree.
  per_kilo: A price by the kilogram.
  now: Asks whether it can be sown or used now.
  late: Late sowing.
  early: Early sowing.
  rainfed: Without irrigation, or with little water.
  saline: On salty or alkaline land.
  hybrid: A hybrid.
  short_duration: Matures quickly.
  resistant: Resists a pest or disease.
  direct_seeded: Paddy sown without transplanting.
  ratoon: A ratoon crop.
  nursery: The crop is still in the nursery.
  tenant: The land is rented, or in another's name.
  add: An amount to add to the last record, or one more watering.
  watering: The record that is deleted, corrected or not done is said to be a watering.
  rain: That record is said to be rain.
  job: That record is said to be fertilizer, a spray, weeding or another job.
  dry: Crumbles, and makes no ball.
  drying: Makes a ball that cracks, or has only a little moisture.
  moist: Makes a ball, or is damp.
  wet: Sticks, wets the hand, or is muddy.
  light: A drizzle.
  good: A good rain.
  heavy: A downpour.
  english: Wants English.
  hindi: Wants Hindi.
  tamil: Wants Tamil.
  other_language: Wants any other language.

subjects:
  any_scheme: Schemes or subsidies in general.
  unknown_scheme: A farm scheme that is not listed here.
  pm_kisan: PM-KISAN, the 2,000 rupee instalments.
  pm_kisan.payment_status: How to check the beneficiary or payment status.
  pm_kisan.missing_instalment: An instalment did not come.
  pm_kisan.next_instalment: When the next one comes.
  pm_kisan.e_kyc: e-KYC.
  pm_kisan.aadhaar_link: Linking Aadhaar to the account.
  pm_kisan.land_verification: Land seeding.
  pm_kisan.pending_approval: The application is pending or rejected.
  pm_kisan.registration_number: Finding the registration number.
  pm_kisan.bank_account: Changing the account, or money in a wrong one.
  pm_kisan.inheritance: The beneficiary has died.
  pm_kisan.refund: Paying the money back.
  pm_kisan.correction: Correcting a name or number.
  crop_insurance: Crop insurance, PMFBY.
  crop_insurance.report_loss: Reporting a loss, or making a claim.
  crop_insurance.claim_status: The claim's money has not come.
  crop_insurance.rejected_claim: The claim was refused.
  crop_insurance.enrolment_deadline: The last date to enrol.
  kisan_credit_card: The Kisan Credit Card or any crop loan, its limit and interest.
  kisan_credit_card.loan_waiver: A loan waiver.
  kisan_credit_card.renewal: Renewing, raising, moving or closing the card.
  kisan_credit_card.overdue: The loan cannot be repaid in time.
  procurement: Selling to the government at the support price.
  procurement.quality: The moisture or quality that is accepted.
  procurement.payment: Payment for procured produce.
  farmer_pension: The farmers' pension.
  micro_irrigation: Subsidy for drip or sprinklers, PMKSY.
  solar_pump: Solar pumps and their subsidy.
  machinery_subsidy: Subsidy or loan for a tractor, implement or sprayer.
  seed_subsidy: Subsidized seed and minikits.
  horticulture_subsidy: Subsidy for orchards, vegetables, flowers or polyhouses.
  water_source_subsidy: Subsidy for a farm pond, well, borewell or pipeline.
  organic_farming_scheme: Support and certification for organic farming.
  soil_health_card: The soil health card.
  e_nam: e-NAM, selling online.
  farmer_registry: The farmer ID or registry.
  farm_power_connection: A new, free or tatkal farm power connection.
  farmer_accident_cover: Accident insurance for farmers.
  cane_payment: The sugar mill has not paid.
  cane_slips: Cane supply slips and survey.
  disaster_relief: State compensation for crop damage.
  price_difference: Bhavantar price-difference payment.
  chief_minister_income_support: A chief minister's income support.
  namo_shetkari: Namo Shetkari.
  kalia: KALIA.
  rythu_bharosa: Rythu Bharosa or Bandhu.
  krishak_bandhu: Krishak Bandhu.
  diesel_subsidy: Diesel subsidy.
  fencing_subsidy: Subsidy for fencing.
  state_portals: Registering on a state's farmer portal.
  uzhavan_app: The Uzhavan app.
  livestock_schemes: Subsidy or loan for dairy, goats or poultry.
  fishery_schemes: Schemes for fish farming.
  storage_schemes: Subsidy for a warehouse or cold store.
  food_processing_scheme: Support for food processing.
  producer_organization: Farmer producer organizations.
  biogas: Biogas plants.
  compost_subsidy: Subsidy for a compost unit.
  agroforestry: Trees on farms.
  machine_hire: Hiring machines.
  dealer_licence: A licence to sell seed, fertilizer or pesticide.
  sms_service: Starting or stopping price or advisory text messages.

  agriculture_office: A local office, officer, market committee or company.
  krishi_vigyan_kendra: A Krishi Vigyan Kendra.
  research_centres: A university or research centre.
  call_centre: The Kisan Call Centre, or speaking to a person.
  veterinary_services: Reaching a vet or the animal husbandry department.
  farmer_training: Training.
  farmer_fair: Farmers' fairs.
  beekeeping: Keeping bees.
  power_supply: Power cuts, supply hours and transformers.
  bad_inputs: Fake or overpriced seed, fertilizer or pesticide.
  land_records: Land records.
  land_units: The size of a bigha, kanal, cent or other unit.
  selling_produce: Where or how to sell, commission and weighing.

  watering_time_of_day: Watering by day or by night.
  missed_watering: What a late or missed watering costs in yield.
  watering_in_wind: Whether watering makes a tall crop fall.
  watering_at_flowering: Whether to water a crop in flower.
  watering_depth: Light against heavy watering, and the harm of too much.
  watering_by_soil: How sandy or clay soil changes watering.
  soil_feel_test: How to check the soil by hand, and how often.
  paddy_water_level: How deep water stands in paddy, and alternate wetting and drying.
  irrigation_methods: Choosing between drip, sprinkler, furrow and flood.
  drip_care: Blocked or leaking drip lines.
  water_saving: Managing with too little water.
  salty_water: Salty water, and testing water.
  pump_flow: A pump's size or discharge, and measuring it.
  pump_trouble: A failing pump or borewell, and recharging a well.
  mulching: Mulching.

  frost_protection: Protecting a crop from frost or cold, and what cold does to it.
  heat_protection: Protecting a crop from heat.
  heavy_rain_protection: Preparing for heavy rain, or draining the field after it.
  storm_protection: Protecting a crop from wind or hail.
  fog_protection: What long fog does to a crop.
  monsoon_outlook: The monsoon, or weather months ahead.
  forecast_reliability: How sure the forecast is.

  soil_testing: Testing soil.
  problem_soil: Saline, alkaline, acid or hard soil.
  soil_fertility: Improving the soil's fertility or organic matter.
  green_manure: Green manure.
  natural_farming: Natural or organic farming in general.
  fertilizer_injury: Too much fertilizer was applied.
  micronutrients: Micronutrients in general.
  growth_regulators: Plant growth regulators and hormones.
  spraying_practice: How to spray well.
  spray_sticker: Adding a sticker or soap.
  sprayer_choice: Sprayers, nozzles, drones and cleaning the tank.
  pesticide_rotation: Whether to change the product between sprays.
  leftover_pesticide: Old, leftover or expired pesticide, and empty packs.
  insect_traps: Sticky, pheromone and light traps.
  biological_control: Parasitoids and other helpful insects.
  herbicide_practice: Soil moisture, standing water and care when spraying a weedkiller.
  fallow_weeds: Weeds on empty land and bunds.
  parthenium: Parthenium, or carrot grass.

  cropping_seasons: When kharif, rabi, zaid or a Tamil season is.
  crop_rotation: Crop rotation in general.
  own_seed: Keeping one's own or old seed, and testing its germination.
  seed_soaking: Soaking or sprouting seed.
  gap_filling: Filling gaps and thinning.
  earthing_up: When and how to earth up.
  zero_tillage: Zero tillage and the happy or super seeder.
  rice_intensification: The system of rice intensification.
  land_levelling: Levelling land.
  protected_cultivation: Polyhouses, shade nets and low tunnels.
  kitchen_garden: A kitchen or terrace garden.
  harvest_in_rain: Whether to harvest with rain coming, or a wet harvest.
  haulm_cutting: Cutting potato tops.
  crop_residue: Straw and stubble.
  grain_storage: Pests in stored grain.

  advice_method: How the app works out its advice, and whether to trust it.
  ndvi_meaning: What NDVI or another index means.
  map_colours: What the map's colours mean.
  sensor_use: Whether a sensor is needed, and connecting one.
  editing_fields: Adding, changing or deleting a field, or recording a sowing or harvest.
  pump_settings: Telling the app about the pump, power hours or canal turn.
  app_alerts: Reminders and notifications.
  offline_use: Using the app without a network.
  sharing_reports: Sharing or printing a report.
  photo_diagnosis: Sending a photo of a plant.
  app_cost: What the app costs, and who sees the data.
  savings: How much water, power or money the app has saved.

# The labels of the texts that the app offers to tap.
suggestions:
  irrigation: water.when
  weather: weather.rain
  crop_health: field.status
  fertilizer: product.dose
  spray: spray.window
  next_watering: water.when
  watered: log.watering
  why: why
  tomorrow: same
  "yes": "yes"
  "no": "no"
  unsure: unsure
  sowing: sow.time
  variety: sow.variety
  seed_rate: sow.seed_rate
  seed_treatment: sow.seed_treatment
  price: price.market
  pm_kisan: topic.about @pm_kisan
  insurance: topic.about @crop_insurance
  credit_card: topic.about @kisan_credit_card
  eligibility: topic.eligibility
  application: topic.apply
  yellow_leaves: pest.diagnose ~yellow_leaves
  leaf_spots: pest.diagnose ~leaf_spots
  wilting: pest.diagnose ~wilting
  insects: pest.diagnose ~insects
  rice: same
  wheat: same
  cotton: same
  maize: same
  more: more
  undo: log.undo
  spray_interval: product.interval
  waiting_period: product.waiting
  other_product: product.other
