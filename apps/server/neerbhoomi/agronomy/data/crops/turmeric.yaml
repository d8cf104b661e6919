rank: 33
name: {en: turmeric, hi: हल्दी, ta: மஞ்சள்}
aliases: [termeric, haldi, manjal, manjal payir, மஞ்சள் பயிர், மஞ்சளில், மஞ்சளுக்கு]
group: commercial
sowing_windows:
  - {season: kharif, start: 05-01, end: 06-30}
next_crops: [maize, rice]
spacing: {row_cm: 45, plant_cm: 15}
stage_days: [40, 67, 73, 60]
stage_source: iit_bombay
critical_stages:
  - {stage: establishment, day: 20}
  - {stage: tuber_initiation, day: 100}
  - {stage: tuber_bulking, day: 160}
frost: {limit_c: 3, stages: [initial, development, mid]}
heat: {limit_c: 42, stages: [initial, development]}
kc: [0.5, 1.1, 0.95]
root_depth_m: 0.5
shallow_root_depth_m: 0.4
depletion_fraction: 0.35
coefficients_borrowed_from: roots and tubers
establishment_days: [0]
