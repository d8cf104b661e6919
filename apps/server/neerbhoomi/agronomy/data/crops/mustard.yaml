rank: 5
name: {en: mustard, hi: सरसों, ta: கடுகு}
aliases: [rapeseed, raya, toria, sarson, sarso, musterd, सरसो, राई, रायड़ा, तोरिया, लाही, kadugu, கடுகில், raida, rayda, rayada, sarsav, sarisha, mohari, laha, लाहा]
group: oilseed
sowing_windows:
  - {season: rabi, start: 10-01, end: 10-31}
regional_durations:
  - {min_latitude_deg: 28, duration_days: 145}
  - {min_latitude_deg: 25, duration_days: 130}
seasonal_durations:
  - {start: 11-01, end: 11-15, duration_pct: 93}
  - {start: 11-16, end: 11-30, duration_pct: 86}
  - {start: 12-01, end: 01-31, duration_pct: 79}
next_crops: [pearl_millet, green_gram]
spacing: {row_cm: 45, plant_cm: 15}
stage_days: [20, 35, 45, 25]
stage_source: borrowed
stage_starts_pct: {branching: 20, flowering: 34, pod_filling: 53, late: 84}
critical_stages:
  - {stage: branching, day: 35}
  - {stage: pod_filling, day: 70}
frost: {limit_c: 3, stages: [flowering, pod_filling]}
heat: {limit_c: 35, stages: [flowering, pod_filling]}
kc: [0.35, 1.1, 0.35]
root_depth_m: 1.25
shallow_root_depth_m: 1.0
depletion_fraction: 0.6
coefficients_borrowed_from: rapeseed
has_yellow_flowers: true
first_watering_day: 28
ripens_dry: true
is_drought_tolerant: true
can_lodge: true
