rank: 14
name: {en: mango, hi: आम, ta: மாமரம்}
aliases: [mangoes, mango tree, aam, आम का बाग, mangai, maangai, mambalam, maamaram, மாங்காய், மாம்பழம், மா மரம், மாமரத்தில், மாமரத்துக்கு, மாந்தோப்பு, மாவில்]
group: fruit
sowing_windows:
  - {season: kharif, start: 07-01, end: 09-15}
  - {season: kharif, start: 07-01, end: 12-31, regions: [tamil_nadu]}
spacing: {row_cm: 1000, plant_cm: 1000}
stage_days: [60, 90, 120, 95]
stage_source: borrowed
critical_stages:
  - {stage: fruit_set}
  - {stage: fruit_development}
frost: {limit_c: 2}
heat: {limit_c: 42, stages: [development, mid]}
kc: [0.6, 0.85, 0.75]
root_depth_m: 1.35
shallow_root_depth_m: 1.2
depletion_fraction: 0.5
coefficients_borrowed_from: avocado, with the roots of citrus
cycle_start_month: 11
crown_growth: {planting_fraction: 0.1, full_size_years: 8}
basin_diameter_m: 3.6
rest_period: {start: 10-01, day_count: 92}
establishment_days: [0, 5, 12, 19, 26]
