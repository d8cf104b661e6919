rank: 39
name: {en: tea, hi: चाय, ta: தேயிலை}
aliases: [tea garden, tea plant, chai, chay, चाय बागान, theyilai, தேயிலையில்]
group: commercial
sowing_windows:
  - {season: kharif, start: 05-15, end: 07-15}
  - {season: autumn, start: 09-01, end: 10-31}
spacing: {row_cm: 120, plant_cm: 75}
stage_days: [0, 0, 365, 0]
stage_source: evergreen
critical_stages:
  - {stage: dry_season}
  - {stage: new_flush}
frost: {limit_c: 3}
heat: {limit_c: 36}
kc: [0.95, 1.0, 1.0]
root_depth_m: 1.2
shallow_root_depth_m: 0.9
depletion_fraction: 0.4
cycle_start_month: 1
crown_growth: {planting_fraction: 0.4, full_size_years: 4}
establishment_days: [0, 5, 12, 19, 26]
