rank: 3
name: {en: cotton, hi: कपास, ta: பருத்தி}
aliases: [kapas, kapaas, narma, bt cotton, coton, नरमा, नरमे, paruthi, paruthy, parutti, பருத்தியில், பருத்திக்கு, kapus, kapasiya]
group: commercial
sowing_windows:
  - {season: kharif, start: 06-10, end: 07-15}
  - {season: kharif, start: 04-01, end: 05-15, regions: [north_west]}
  - {season: adi, start: 08-01, end: 09-30, regions: [tamil_nadu]}
  - {season: masi, start: 02-01, end: 03-15, regions: [tamil_nadu]}
next_crops: [wheat, green_gram, cotton]
southern_next_crops: [sorghum, black_gram, cotton]
spacing: {row_cm: 90, plant_cm: 60}
stage_days: [30, 50, 55, 45]
stage_source: iit_bombay
stage_starts_pct: {development: 12, budding: 24, flowering: 36, boll_development: 55, late: 78}
critical_stages:
  - {stage: budding, day: 45}
  - {stage: flowering, day: 70}
  - {stage: boll_development, day: 100}
frost: {limit_c: 3, stages: [initial, development, budding, flowering, boll_development]}
heat: {limit_c: 43, stages: [initial, budding, flowering, boll_development]}
kc: [0.35, 1.17, 0.6]
root_depth_m: 1.35
shallow_root_depth_m: 1.0
depletion_fraction: 0.65
first_watering_day: 28
ripens_dry: true
