rank: 36
name: {en: grapes, hi: अंगूर, ta: திராட்சை}
aliases: [grape, grapevine, vineyard, angoor, angur, draksha, द्राक्ष, thiratchai, dratchai, திராட்சையில்]
group: fruit
sowing_windows:
  - {season: spring, start: 01-01, end: 02-28}
  - {season: adi, start: 06-01, end: 07-31, regions: [tamil_nadu]}
stage_days: [20, 40, 120, 60]
stage_source: fao56_abroad
critical_stages:
  - {stage: new_flush}
  - {stage: fruit_set}
  - {stage: fruit_development}
frost: {limit_c: 3, stages: [initial, development]}
heat: {limit_c: 42, stages: [development, mid]}
kc: [0.3, 0.85, 0.45]
root_depth_m: 1.0
depletion_fraction: 0.35
cycle_start_month: 4
crown_growth: {planting_share: 0.3, full_size_years: 2}
