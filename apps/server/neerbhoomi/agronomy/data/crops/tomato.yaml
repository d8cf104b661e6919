rank: 27
name: {en: tomato, hi: टमाटर, ta: தக்காளி}
aliases: [tomatoes, tamato, tamatar, tamater, thakkali, takkali, தக்காளியில், தக்காளிக்கு]
group: vegetable
sowing_windows:
  - {season: kharif, start: 06-01, end: 07-31}
  - {season: rabi, start: 10-01, end: 11-30}
  - {season: kharif, start: 05-01, end: 06-30, regions: [tamil_nadu]}
  - {season: rabi, start: 11-01, end: 12-31, regions: [tamil_nadu]}
next_crops: [onion, green_gram, maize]
spacing: {row_cm: 75, plant_cm: 45}
stage_days: [30, 41, 41, 25]
stage_source: iit_bombay
stage_starts_pct: {development: 11, flowering: 24, fruit_development: 40}
critical_stages:
  - {stage: establishment, day: 7}
  - {stage: flowering, day: 35}
  - {stage: fruit_development, day: 60}
frost: {limit_c: 3}
heat: {limit_c: 40, stages: [flowering, fruit_development]}
kc: [0.6, 1.15, 0.8]
root_depth_m: 1.1
shallow_root_depth_m: 0.7
depletion_fraction: 0.4
is_transplanted: true
is_picked_green: true
establishment_days: [0, 5]
