rank: 36
name: {en: grapes, hi: अंगूर, ta: திராட்சை}
aliases: [grape, grapevine, vineyard, angoor, angur, draksha, द्राक्ष, thiratchai, dratchai, திராட்சையில்]
group: fruit
sowing_windows:
  - {season: spring, start: 01-01, end: 02-28}
  - {season: adi, start: 06-01, end: 07-31, regions: [tamil_nadu]}
spacing: {row_cm: 400, plant_cm: 200}
stage_days: [20, 40, 120, 60]
stage_source: fao56_abroad
critical_stages:
  - {stage: new_flush}
  - {stage: fruit_set}
  - {stage: fruit_development}
frost: {limit_c: 3, stages: [initial, development]}
heat: {limit_c: 42, stages: [development, mid]}
kc: [0.3, 0.85, 0.45]
root_depth_m: 1.5
shallow_root_depth_m: 1.0
depletion_fraction: 0.35
cycle_start_month: 4
crown_growth: {planting_fraction: 0.3, full_size_years: 2}
# Kc follows the schedule of ICAR-NRC for Grapes: 0.42 of pan evaporation while shoots or berries
# grow, and 0.14 while the canes mature.
prunings:
  - {kind: foundation, day: 04-10, stage_days: [5, 5, 30, 20], kc: [0.5, 0.55, 0.2]}
  - {kind: fruit, day: 10-10, northern_day: 02-01, stage_days: [10, 20, 110, 25], kc: [0.5, 0.55, 0.2]}
establishment_days: [0, 5, 12, 19, 26]
