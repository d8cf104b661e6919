rank: 8
name: {en: onion, hi: प्याज़, ta: வெங்காயம்}
aliases: [onions, shallot, pyaj, pyaz, pyaaz, piyaj, kanda, प्याज, कांदा, vengayam, vengaayam, வெங்காய, வெங்காயத்தில், வெங்காயத்துக்கு, சின்ன வெங்காயம், dungli]
group: vegetable
sowing_windows:
  - {season: kharif, start: 05-20, end: 06-30}
  - {season: rabi, start: 10-15, end: 11-20}
seasonal_durations:
  - {start: 06-15, end: 08-31, duration_pct: 88}
next_crops: [soybean, maize, wheat]
southern_next_crops: [maize, groundnut]
spacing: {row_cm: 15, plant_cm: 10}
stage_days: [12, 19, 54, 30]
stage_source: iit_bombay
stage_starts_pct: {development: 13, bulb_formation: 39, bulb_enlargement: 56, late: 87}
critical_stages:
  - {stage: establishment, day: 7}
  - {stage: bulb_formation, day: 50}
  - {stage: bulb_enlargement, day: 75}
heat: {limit_c: 40, stages: [bulb_formation, bulb_enlargement]}
kc: [0.7, 1.05, 0.75]
root_depth_m: 0.45
shallow_root_depth_m: 0.3
depletion_fraction: 0.3
is_transplanted: true
establishment_days: [0, 5]
