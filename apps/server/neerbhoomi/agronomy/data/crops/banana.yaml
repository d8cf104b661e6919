rank: 35
name: {en: banana, hi: केला, ta: வாழை}
aliases: [bananas, plantain, bannana, kela, kele, केले, vazhai, vaazhai, valai, vaalai, வாழையில், வாழைக்கு, வாழைமரம்]
group: fruit
sowing_windows:
  - {season: kharif, start: 06-01, end: 07-31}
  - {season: kharif, start: 06-01, end: 07-31, regions: [west, central, south]}
  - {season: autumn, start: 10-01, end: 11-15, regions: [west, central, south]}
  - {season: masi, start: 02-01, end: 04-30, regions: [tamil_nadu]}
  - {season: karthigai, start: 11-01, end: 01-31, regions: [tamil_nadu]}
next_crops: [banana, rice]
spacing: {row_cm: 180, plant_cm: 180}
regional_durations:
  - {min_latitude_deg: 0, duration_days: 350}
stage_days: [112, 84, 112, 7]
stage_source: iit_bombay
stage_starts_pct: {development: 16, grand_growth: 40, bunch_emergence: 66, fruit_development: 76}
critical_stages:
  - {stage: establishment, day: 20}
  - {stage: bunch_emergence, day: 240}
  - {stage: fruit_development, day: 290}
frost: {limit_c: 3}
heat: {limit_c: 42}
kc: [0.5, 1.1, 1.0]
root_depth_m: 0.7
shallow_root_depth_m: 0.5
depletion_fraction: 0.35
is_picked_green: true
can_ratoon: true
establishment_days: [0, 5]
can_lodge: true
