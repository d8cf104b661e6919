rank: 31
name: {en: cucumber, hi: खीरा, ta: வெள்ளரி}
aliases: [kheera, khira, kheere, kakdi, खीरे, ककड़ी, vellari, vellarikai, வெள்ளரிக்காய்]
group: vegetable
sowing_windows:
  - {season: zaid, start: 01-15, end: 03-15}
  - {season: kharif, start: 06-01, end: 07-15}
next_crops: [cauliflower, maize]
spacing: {row_cm: 150, plant_cm: 60}
stage_days: [20, 30, 40, 15]
stage_source: fao56_abroad
critical_stages:
  - {stage: vining, day: 20}
  - {stage: flowering, day: 35}
  - {stage: fruit_development, day: 50}
frost: {limit_c: 3}
heat: {limit_c: 40, stages: [mid, late]}
kc: [0.6, 1.0, 0.75]
root_depth_m: 0.95
shallow_root_depth_m: 0.7
depletion_fraction: 0.5
is_picked_green: true
establishment_days: [0]
