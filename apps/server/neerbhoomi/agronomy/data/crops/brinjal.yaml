rank: 28
name: {en: brinjal, hi: बैंगन, ta: கத்தரி}
aliases: [eggplant, egg plant, aubergine, bringal, baingan, baigan, bengan, बैगन, भटा, kathari, kathiri, katharikai, kathirikai, கத்திரி, கத்தரிக்காய், கத்திரிக்காய், கத்தரியில், bhanta, vangi, भंटा]
group: vegetable
sowing_windows:
  - {season: kharif, start: 06-01, end: 07-15}
  - {season: rabi, start: 10-01, end: 11-30}
  - {season: zaid, start: 02-01, end: 03-15}
  - {season: kharif, start: 05-01, end: 06-30, regions: [tamil_nadu]}
  - {season: margazhi, start: 12-01, end: 01-31, regions: [tamil_nadu]}
next_crops: [green_gram, onion, maize]
spacing: {row_cm: 75, plant_cm: 60}
regional_durations:
  - {min_latitude_deg: 0, duration_days: 160}
stage_days: [44, 58, 58, 30]
stage_source: iit_bombay
critical_stages:
  - {stage: establishment, day: 7}
  - {stage: flowering, day: 45}
  - {stage: fruit_development, day: 65}
frost: {limit_c: 3}
heat: {limit_c: 40, stages: [mid, late]}
kc: [0.6, 1.05, 0.9]
root_depth_m: 0.95
shallow_root_depth_m: 0.7
depletion_fraction: 0.45
is_transplanted: true
is_picked_green: true
establishment_days: [0, 5]
