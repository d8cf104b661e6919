rank: 37
name: {en: citrus, hi: नींबू वर्गीय फल, ta: எலுமிச்சை வகை}
aliases: [lemon, acid lime, orange, oranges, mandarin, kinnow, sweet lime, mosambi, mausambi, nimbu, neembu, santra, नींबू, नीबू, निम्बू, संतरा, संतरे, किन्नू, मौसमी, मौसंबी, elumichai, sathukudi, எலுமிச்சை, சாத்துக்குடி, ஆரஞ்சு, kinnu, malta, mausami, माल्टा]
group: fruit
sowing_windows:
  - {season: kharif, start: 07-01, end: 09-30}
  - {season: spring, start: 02-15, end: 03-31}
  - {season: kharif, start: 06-01, end: 09-30, regions: [tamil_nadu]}
  - {season: margazhi, start: 12-01, end: 02-28, regions: [tamil_nadu]}
spacing: {row_cm: 600, plant_cm: 600}
stage_days: [60, 90, 120, 95]
stage_source: fao56_abroad
critical_stages:
  - {stage: new_flush}
  - {stage: fruit_set}
  - {stage: fruit_development}
frost: {limit_c: 1}
heat: {limit_c: 42, stages: [development, mid]}
kc: [0.7, 0.65, 0.7]
root_depth_m: 1.35
shallow_root_depth_m: 1.2
depletion_fraction: 0.5
cycle_start_month: 1
crown_growth: {planting_fraction: 0.15, full_size_years: 6}
basin_diameter_m: 3.6
rest_period: {start: 11-20, day_count: 42}
establishment_days: [0, 5, 12, 19, 26]
