"""Everything that a farmer can ask or tell. training/labels.yaml describes each kind."""

from enum import StrEnum


class Kind(StrEnum):
    YES = "yes"
    NO = "no"
    UNSURE = "unsure"
    WHY = "why"
    MORE = "more"
    REPEAT = "repeat"
    RECALL = "recall"
    HELLO = "hello"
    THANKS = "thanks"
    LANGUAGE = "language"
    SELECT_FIELD = "select_field"
    SAME = "same"

    LOG_WATERING = "log.watering"
    LOG_RAIN = "log.rain"
    LOG_NO_RAIN = "log.no_rain"
    LOG_SOIL = "log.soil"
    LOG_FERTILIZER = "log.fertilizer"
    LOG_SPRAY = "log.spray"
    LOG_WEEDING = "log.weeding"
    LOG_SCOUTING = "log.scouting"
    LOG_NOT_DONE = "log.not_done"
    LOG_CORRECT = "log.correct"
    LOG_UNDO = "log.undo"

    WATER_WHEN = "water.when"
    WATER_AMOUNT = "water.amount"
    WATER_ORDER = "water.order"
    WATER_WHERE = "water.where"
    WATER_MOISTURE = "water.moisture"
    WATER_USE = "water.use"
    WATER_LAST = "water.last"
    WATER_TOTAL = "water.total"
    WATER_STOP = "water.stop"
    WATER_SCHEDULE = "water.schedule"
    WATER_FIRST = "water.first"
    WATER_PER_PLANT = "water.per_plant"

    FIELD_STATUS = "field.status"
    FIELD_ZONE = "field.zone"
    FIELD_CHANGE = "field.change"
    FIELD_NDVI = "field.ndvi"
    FIELD_IMAGE = "field.image"
    FIELD_NEXT_IMAGE = "field.next_image"
    FIELD_CLOUDS = "field.clouds"
    FIELD_AGE = "field.age"
    FIELD_LIST = "field.list"
    FIELD_JOBS = "field.jobs"
    FIELD_HISTORY = "field.history"

    WEATHER_FORECAST = "weather.forecast"
    WEATHER_RAIN = "weather.rain"
    WEATHER_TEMPERATURE = "weather.temperature"
    WEATHER_FROST = "weather.frost"
    WEATHER_WIND = "weather.wind"
    WEATHER_STORM = "weather.storm"
    WEATHER_FOG = "weather.fog"
    WEATHER_PAST_RAIN = "weather.past_rain"

    SPRAY_WINDOW = "spray.window"
    SPRAY_TIME_OF_DAY = "spray.time_of_day"
    SPRAY_RAINFAST = "spray.rainfast"

    PEST_CONTROL = "pest.control"
    PEST_DIAGNOSE = "pest.diagnose"
    PEST_PREVENT = "pest.prevent"
    PEST_SIGNS = "pest.signs"
    PEST_CAUSE = "pest.cause"
    PEST_RISK = "pest.risk"

    WEED_CONTROL = "weed.control"

    FERTILIZER_DOSE = "fertilizer.dose"

    PRODUCT_DOSE = "product.dose"
    PRODUCT_WATER = "product.water"
    PRODUCT_TIME = "product.time"
    PRODUCT_ORDER = "product.order"
    PRODUCT_INTERVAL = "product.interval"
    PRODUCT_WAITING = "product.waiting"
    PRODUCT_MIX = "product.mix"
    PRODUCT_OTHER = "product.other"
    PRODUCT_SUITABLE = "product.suitable"
    PRODUCT_ABOUT = "product.about"
    PRODUCT_METHOD = "product.method"
    PRODUCT_PREPARE = "product.prepare"
    PRODUCT_SAFETY = "product.safety"
    PRODUCT_COST = "product.cost"
    PRODUCT_WHERE = "product.where"

    SOW_TIME = "sow.time"
    SOW_CHOICE = "sow.choice"
    SOW_VARIETY = "sow.variety"
    SOW_VARIETY_TRAITS = "sow.variety_traits"
    SOW_SEED_RATE = "sow.seed_rate"
    SOW_SEED_TREATMENT = "sow.seed_treatment"
    SOW_SEED_SOURCE = "sow.seed_source"
    SOW_SPACING = "sow.spacing"
    SOW_DEPTH = "sow.depth"
    SOW_NURSERY = "sow.nursery"
    SOW_LAND = "sow.land"
    SOW_INTERCROP = "sow.intercrop"
    SOW_GUIDE = "sow.guide"

    GROW_GENERAL = "grow.general"
    GROW_TILLERING = "grow.tillering"
    GROW_FLOWERING = "grow.flowering"
    GROW_SIZE = "grow.size"
    GROW_PRUNING = "grow.pruning"
    GROW_EXCESS = "grow.excess"

    HARVEST_TIME = "harvest.time"
    HARVEST_YIELD = "harvest.yield"
    HARVEST_STORAGE = "harvest.storage"
    HARVEST_PROCESSING = "harvest.processing"

    PRICE_MARKET = "price.market"
    PRICE_SUPPORT = "price.support"
    PRICE_BEST = "price.best"
    PRICE_OUTLOOK = "price.outlook"

    TOPIC_ABOUT = "topic.about"
    TOPIC_ELIGIBILITY = "topic.eligibility"
    TOPIC_APPLY = "topic.apply"
    TOPIC_DOCUMENTS = "topic.documents"
    TOPIC_CONTACT = "topic.contact"
    TOPIC_STATUS = "topic.status"
    TOPIC_DEADLINE = "topic.deadline"
    TOPIC_COST = "topic.cost"

    OTHER_LIVESTOCK = "other.livestock"
    OTHER_FARMING = "other.farming"
    OTHER_OFF_TOPIC = "other.off_topic"
    OTHER_UNCLEAR = "other.unclear"

    @property
    def area(self) -> str | None:
        """The part before the dot. A kind without one only steers the conversation."""
        area, dot, _ = self.partition(".")
        return area if dot else None

    @property
    def sets_subject(self) -> bool:
        """Whether later turns are understood as following this one."""
        return self.area is not None and self not in (Kind.LOG_CORRECT, Kind.OTHER_UNCLEAR)

    @property
    def is_about_past(self) -> bool:
        return self.area == "log" or self in (
            Kind.RECALL,
            Kind.WATER_LAST,
            Kind.WATER_TOTAL,
            Kind.FIELD_CHANGE,
            Kind.FIELD_HISTORY,
            Kind.WEATHER_PAST_RAIN,
            Kind.PRICE_MARKET,
        )


# These are about the selected field, unless they name another.
OWN_FIELD_KINDS = frozenset(
    {kind for kind in Kind if kind.area in ("log", "water", "field", "weather", "spray")}
    - {Kind.WATER_SCHEDULE, Kind.WATER_FIRST, Kind.WATER_PER_PLANT, Kind.WATER_STOP}
)
