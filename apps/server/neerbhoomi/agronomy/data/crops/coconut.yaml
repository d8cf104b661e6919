rank: 38
name: {en: coconut, hi: नारियल, ta: தென்னை}
aliases: [coconuts, coconut palm, cocnut, nariyal, narial, thennai, tennai, thengai, தேங்காய், தென்னையில், தென்னைக்கு, தென்னைமரம், தென்னந்தோப்பு, copra, खोपरा, கொப்பரை, kopparai, khopra]
group: fruit
sowing_windows:
  - {season: kharif, start: 05-15, end: 07-31}
  - {season: adi, start: 06-01, end: 07-31, regions: [tamil_nadu]}
  - {season: margazhi, start: 12-01, end: 01-31, regions: [tamil_nadu]}
spacing: {row_cm: 750, plant_cm: 750}
stage_days: [0, 0, 365, 0]
stage_source: evergreen
critical_stages:
  - {stage: dry_season}
  - {stage: fruit_set}
frost: {limit_c: 3}
heat: {limit_c: 42}
kc: [0.95, 1.0, 1.0]
root_depth_m: 0.9
shallow_root_depth_m: 0.7
depletion_fraction: 0.65
cycle_start_month: 1
crown_growth: {planting_fraction: 0.2, full_size_years: 5}
basin_diameter_m: 3.6
establishment_days: [0, 5, 12, 19, 26]
