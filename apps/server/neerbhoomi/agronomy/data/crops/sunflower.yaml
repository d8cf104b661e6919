rank: 20
name: {en: sunflower, hi: सूरजमुखी, ta: சூரியகாந்தி}
aliases: [sun flower, surajmukhi, सूर्यमुखी, suryakanthi, sooriyakanthi]
group: oilseed
sowing_windows:
  - {season: kharif, start: 06-20, end: 08-15}
  - {season: rabi, start: 09-15, end: 11-15}
  - {season: spring, start: 01-01, end: 02-10, regions: [north_west, gangetic]}
  - {season: adi, start: 06-15, end: 07-31, regions: [tamil_nadu]}
  - {season: margazhi, start: 12-01, end: 01-31, regions: [tamil_nadu]}
seasonal_durations:
  - {start: 06-15, end: 08-31, duration_pct: 88}
next_crops: [maize, chickpea]
spacing: {row_cm: 60, plant_cm: 30}
stage_days: [17, 29, 38, 21]
stage_source: iit_bombay
critical_stages:
  - {stage: budding, day: 35}
  - {stage: flowering, day: 55}
  - {stage: grain_filling, day: 75}
frost: {limit_c: 2, stages: [mid]}
heat: {limit_c: 40, stages: [mid]}
kc: [0.35, 1.1, 0.35]
root_depth_m: 1.15
shallow_root_depth_m: 0.8
depletion_fraction: 0.45
has_yellow_flowers: true
first_watering_day: 21
ripens_dry: true
can_lodge: true
