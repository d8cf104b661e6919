rank: 17
name: {en: sorghum, hi: ज्वार, ta: சோளம்}
aliases: [jowar, jwar, juar, jawar, great millet, जुआर, cholam, solam, சோளத்தில், சோளத்துக்கு, jowari, jundi]
group: cereal
sowing_windows:
  - {season: kharif, start: 06-15, end: 07-10}
  - {season: rabi, start: 09-15, end: 10-15}
  - {season: adi, start: 06-15, end: 07-31, regions: [tamil_nadu]}
  - {season: purattasi, start: 09-01, end: 10-31, regions: [tamil_nadu]}
  - {season: thai, start: 01-01, end: 02-28, regions: [tamil_nadu]}
next_crops: [chickpea, green_gram, cotton]
spacing: {row_cm: 45, plant_cm: 15}
stage_days: [20, 30, 40, 30]
stage_source: iit_bombay
critical_stages:
  - {stage: panicle_initiation, day: 30}
  - {stage: flowering, day: 65}
  - {stage: grain_filling, day: 80}
frost: {limit_c: 3}
heat: {limit_c: 40, stages: [mid]}
kc: [0.3, 1.05, 0.55]
root_depth_m: 1.5
shallow_root_depth_m: 1.0
depletion_fraction: 0.55
first_watering_day: 18
ripens_dry: true
is_drought_tolerant: true
can_lodge: true
