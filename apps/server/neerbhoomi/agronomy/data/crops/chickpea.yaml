rank: 6
name: {en: chickpea, hi: चना, ta: கொண்டைக்கடலை}
aliases: [chick pea, bengal gram, bengalgram, gram crop, gram, kabuli, chana, channa, chane, harbhara, चने, kondakadalai, kondai kadalai, கொண்டைக் கடலை, கொண்டக்கடலை, chhola, chhole, harbara, छोले]
group: pulse
sowing_windows:
  - {season: rabi, start: 10-10, end: 11-15}
regional_durations:
  - {min_latitude_deg: 28, duration_days: 150}
  - {min_latitude_deg: 24, duration_days: 125}
seasonal_durations:
  - {start: 11-11, end: 11-25, duration_pct: 93}
  - {start: 11-26, end: 12-10, duration_pct: 86}
  - {start: 12-11, end: 01-31, duration_pct: 79}
next_crops: [soybean, maize]
southern_next_crops: [maize, green_gram]
spacing: {row_cm: 30, plant_cm: 10}
stage_days: [20, 30, 40, 20]
stage_source: borrowed
stage_starts_pct: {branching: 20, flowering: 42, pod_filling: 59, late: 85}
critical_stages:
  - {stage: branching, day: 40}
  - {stage: pod_filling, day: 75}
frost: {limit_c: 3, stages: [flowering, pod_filling]}
heat: {limit_c: 35, stages: [flowering, pod_filling]}
kc: [0.4, 1.0, 0.35]
root_depth_m: 0.8
shallow_root_depth_m: 0.6
depletion_fraction: 0.5
is_legume: true
first_watering_day: 28
ripens_dry: true
is_drought_tolerant: true
