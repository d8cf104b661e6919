rank: 13
name: {en: potato, hi: आलू, ta: உருளைக்கிழங்கு}
aliases: [potatoes, patato, aloo, alu, aalu, aaloo, आलु, urulai, urulaikilangu, urulai kizhangu, உருளை, உருளைக் கிழங்கு, உருளைக்கிழங்கில், batata, बटाटा]
group: vegetable
sowing_windows:
  - {season: rabi, start: 10-10, end: 11-15}
  - {season: rabi, start: 09-25, end: 10-25, regions: [north_west]}
  - {season: zaid, start: 03-01, end: 04-30, regions: [hills, tamil_nadu]}
  - {season: autumn, start: 08-01, end: 09-15, regions: [tamil_nadu]}
next_crops: [maize, green_gram, wheat]
southern_next_crops: [finger_millet, cabbage]
spacing: {row_cm: 60, plant_cm: 20}
stage_days: [25, 30, 30, 20]
stage_source: iit_bombay
stage_starts_pct: {development: 19, tuber_initiation: 31, tuber_bulking: 48, late: 86}
critical_stages:
  - {stage: establishment, day: 12}
  - {stage: tuber_initiation, day: 35}
  - {stage: tuber_bulking, day: 60}
frost: {limit_c: 3, stages: [development, tuber_initiation, tuber_bulking]}
heat: {limit_c: 35, stages: [tuber_initiation, tuber_bulking]}
kc: [0.5, 1.15, 0.75]
root_depth_m: 0.5
shallow_root_depth_m: 0.4
depletion_fraction: 0.35
establishment_days: [0]
