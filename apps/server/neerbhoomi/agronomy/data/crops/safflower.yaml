rank: 23
name: {en: safflower, hi: कुसुम, ta: குசும்பா}
aliases: [kardi, kardai, करडी, करड़ी, kusumba, செந்தூரகம்]
group: oilseed
sowing_windows:
  - {season: rabi, start: 09-25, end: 11-10}
seasonal_durations:
  - {start: 11-11, end: 11-25, duration_pct: 93}
  - {start: 11-26, end: 12-10, duration_pct: 86}
  - {start: 12-11, end: 01-31, duration_pct: 79}
next_crops: [green_gram, soybean]
spacing: {row_cm: 45, plant_cm: 15}
stage_days: [20, 35, 45, 25]
stage_source: fao56_abroad
critical_stages:
  - {stage: branching, day: 35}
  - {stage: flowering, day: 70}
frost: {limit_c: 3, stages: [mid]}
heat: {limit_c: 40, stages: [mid]}
kc: [0.35, 1.1, 0.25]
root_depth_m: 1.5
shallow_root_depth_m: 1.0
depletion_fraction: 0.6
has_yellow_flowers: true
first_watering_day: 28
ripens_dry: true
is_drought_tolerant: true
