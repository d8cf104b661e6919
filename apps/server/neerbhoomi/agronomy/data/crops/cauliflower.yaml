rank: 29
name: {en: cauliflower, hi: फूलगोभी, ta: காலிஃபிளவர்}
aliases: [cauli flower, phool gobhi, phoolgobhi, ful gobhi, gobhi, gobi, फूल गोभी, गोभी, காலிபிளவர், காலிப்ளவர், பூக்கோசு]
group: vegetable
sowing_windows:
  - {season: kharif, start: 05-15, end: 06-30}
  - {season: rabi, start: 07-15, end: 10-15}
next_crops: [tomato, cucumber, maize]
spacing: {row_cm: 45, plant_cm: 45}
stage_days: [14, 18, 43, 10]
stage_source: iit_bombay
critical_stages:
  - {stage: establishment, day: 7}
  - {stage: head_formation, day: 50}
frost: {limit_c: 1, stages: [mid, late]}
heat: {limit_c: 35, stages: [mid, late]}
kc: [0.7, 1.05, 0.95]
root_depth_m: 0.55
shallow_root_depth_m: 0.4
depletion_fraction: 0.45
is_transplanted: true
is_picked_green: true
establishment_days: [0, 5]
