rank: 2
name: {en: wheat, hi: गेहूं, ta: கோதுமை}
aliases: [gehu, gehun, gehoon, genhu, gehoo, gahu, kanak, weat, गेहूँ, गेंहू, गेहू, गेंहूं, कनक, godhumai, kothumai, gothumai]
group: cereal
sowing_windows:
  - {season: rabi, start: 11-01, end: 11-25}
  - {season: late_rabi, start: 11-26, end: 12-25}
  - {season: rabi, start: 10-25, end: 11-20, regions: [north_west]}
  - {season: late_rabi, start: 11-21, end: 12-20, regions: [north_west]}
  - {season: rabi, start: 10-15, end: 11-15, regions: [hills, south, tamil_nadu]}
regional_durations:
  - {min_latitude_deg: 28, duration_days: 150}
  - {min_latitude_deg: 25, duration_days: 130}
seasonal_durations:
  - {start: 11-16, end: 11-30, duration_pct: 93}
  - {start: 12-01, end: 12-15, duration_pct: 86}
  - {start: 12-16, end: 01-31, duration_pct: 79}
next_crops: [rice, maize, green_gram]
spacing: {row_cm: 20}
stage_days: [15, 25, 50, 30]
stage_source: fao56_india
stage_starts_pct: {crown_root: 14, tillering: 22, jointing: 38, heading: 56, flowering: 63, grain_filling: 70, late: 87}
critical_stages:
  - {stage: crown_root, day: 21}
  - {stage: tillering, day: 45}
  - {stage: jointing, day: 65}
  - {stage: flowering, day: 85}
  - {stage: milk, day: 100}
frost: {limit_c: 3, stages: [heading, flowering, grain_filling]}
heat: {limit_c: 35, stages: [heading, flowering, grain_filling]}
kc: [0.3, 1.15, 0.25]
root_depth_m: 1.25
shallow_root_depth_m: 1.0
depletion_fraction: 0.55
first_watering_day: 18
ripens_dry: true
can_lodge: true
