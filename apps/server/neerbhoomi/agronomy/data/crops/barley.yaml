rank: 16
name: {en: barley, hi: जौ, ta: பார்லி}
aliases: [jau, jow, barly, जव, வாற்கோதுமை, parli]
group: cereal
sowing_windows:
  - {season: rabi, start: 10-15, end: 11-25}
regional_durations:
  - {min_latitude_deg: 28, duration_days: 140}
  - {min_latitude_deg: 25, duration_days: 125}
seasonal_durations:
  - {start: 11-16, end: 11-30, duration_pct: 93}
  - {start: 12-01, end: 12-15, duration_pct: 86}
  - {start: 12-16, end: 01-31, duration_pct: 79}
next_crops: [pearl_millet, green_gram]
spacing: {row_cm: 22.5}
stage_days: [15, 25, 50, 30]
stage_source: fao56_india
critical_stages:
  - {stage: tillering, day: 30}
  - {stage: heading, day: 70}
  - {stage: grain_filling, day: 95}
frost: {limit_c: 3, stages: [mid]}
heat: {limit_c: 35, stages: [mid]}
kc: [0.3, 1.15, 0.25]
root_depth_m: 1.25
shallow_root_depth_m: 1.0
depletion_fraction: 0.55
first_watering_day: 28
ripens_dry: true
is_drought_tolerant: true
can_lodge: true
